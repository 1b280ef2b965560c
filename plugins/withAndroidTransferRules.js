const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// An include rule leaves out everything else, such as expo-secure-store's shared preferences.
// Cases stay out of the cloud backup: it stops at 25 MB and would then save nothing.
const SETTINGS_RULE = '<include domain="database" path="." />';
const CASES_RULE = '<include domain="file" path="Pageline/" />';

const RESOURCE_FILES = {
  // Android 12 and later.
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${SETTINGS_RULE}</cloud-backup>
  <device-transfer>${SETTINGS_RULE}${CASES_RULE}</device-transfer>
</data-extraction-rules>`,
  // Android 11 and earlier. The flag is known from Android 9.
  'backup_rules.xml': `<full-backup-content>
  ${SETTINGS_RULE}
  ${CASES_RULE.replace('/>', 'requireFlags="deviceToDeviceTransfer" />')}
</full-backup-content>`,
};

async function writeResourceFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  for (const [fileName, xml] of Object.entries(RESOURCE_FILES)) {
    await fs.writeFile(
      path.join(directory, fileName),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function referenceResourceFiles(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
  return config;
}

/** Makes Android's device-to-device transfer carry the cases and settings, and no secrets. */
module.exports = function withAndroidTransferRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceResourceFiles), [
    'android',
    writeResourceFiles,
  ]);
};

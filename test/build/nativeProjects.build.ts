import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import packageLock from '../../package-lock.json';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const APP_DELEGATE_PATH = 'ios/Pageline/AppDelegate.swift';
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['uses-permission', 'include'].includes(name),
});

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pageline-prebuild-'));
const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const readInfoPlist = () => plist.parse(readOutput('ios/Pageline/Info.plist'));
const listPermissions = (xml) => xmlParser.parse(xml).manifest['uses-permission'] ?? [];

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  await runExpo(outputDirectory, 'prebuild', '--no-install');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('Android gets network permissions only, also after merging the manifests of libraries', () => {
  const libraryPermissions = Object.keys(packageLock.packages)
    .map((packagePath) =>
      path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => listPermissions(readFileSync(manifestPath, 'utf8')));
  const appPermissions = listPermissions(readOutput(MANIFEST_PATH));

  const names = new Set(
    [...libraryPermissions, ...appPermissions].map((entry) => entry['android:name']),
  );
  for (const entry of appPermissions)
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);

  expect(libraryPermissions.length).toBeGreaterThan(0);
  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

test('Android transfers cases between devices, and no shared preferences', () => {
  const { application } = xmlParser.parse(readOutput(MANIFEST_PATH)).manifest;
  const rules = xmlParser.parse(
    readOutput('android/app/src/main/res/xml/data_extraction_rules.xml'),
  )['data-extraction-rules'];

  expect(application).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(rules['device-transfer'].include).toEqual([
    { domain: 'database', path: '.' },
    { domain: 'file', path: 'Pageline/' },
  ]);
  expect(rules['cloud-backup'].include).toEqual([{ domain: 'database', path: '.' }]);
});

test('iOS asks for the local network only, and requires HTTPS', () => {
  const infoPlist = readInfoPlist();
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS accepts files over a cable and from other apps', () => {
  const infoPlist = readInfoPlist();
  expect(infoPlist).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  });
  expect(infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual(
    expect.arrayContaining(['public.plain-text', 'com.adobe.pdf', 'public.zip-archive']),
  );
});

test('iOS adopts the scene life cycle, without which Xcode 27 builds crash at launch', () => {
  const appDelegate = readOutput(APP_DELEGATE_PATH);
  expect(readInfoPlist().UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});

test('iOS enters the security scope of a file that is opened in place', () => {
  expect(readOutput(APP_DELEGATE_PATH)).toContain('startAccessingSecurityScopedResource');
});

test('Android drops a repeated launch intent before React Native reads it', () => {
  expect(readOutput('android/app/src/main/java/app/pageline/MainActivity.kt')).toMatch(
    /LAUNCHED_FROM_HISTORY.*intent\.data = null[^}]*super\.onCreate/,
  );
});

test('iPhone and iPad support every orientation and split view', () => {
  const infoPlist = readInfoPlist();
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(infoPlist.UIRequiresFullScreen).toBe(false);
});

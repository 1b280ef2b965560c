const { withAppDelegate } = require('expo/config-plugins');

const OPEN_URL_STATEMENT = 'return super.application(app, open: url, options: options)';
const ACCESS_STATEMENT = 'if url.isFileURL { _ = url.startAccessingSecurityScopedResource() }';

/**
 * The Files app opens a document in place, with a security-scoped URL. Linking passes only the
 * URL's text to JavaScript, so the scope must be entered natively or the file cannot be copied.
 */
module.exports = function withOpenInPlaceAccess(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(ACCESS_STATEMENT)) return modConfig;
    if (!contents.includes(OPEN_URL_STATEMENT)) {
      throw new Error(`Cannot patch AppDelegate: statement not found: ${OPEN_URL_STATEMENT}`);
    }
    modConfig.modResults.contents = contents.replace(
      OPEN_URL_STATEMENT,
      `${ACCESS_STATEMENT}\n    ${OPEN_URL_STATEMENT}`,
    );
    return modConfig;
  });
};

const { withAppDelegate, withMainActivity } = require('expo/config-plugins');

/** Returns a mod that inserts `statement` before `anchorStatement` in a native source file. */
function createInsertionMod(statement, anchorStatement) {
  return (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (contents.includes(statement)) return modConfig;
    if (!contents.includes(anchorStatement)) {
      throw new Error(`Cannot patch ${path}: anchorStatement not found: ${anchorStatement}`);
    }
    modConfig.modResults.contents = contents.replace(
      anchorStatement,
      `${statement}\n    ${anchorStatement}`,
    );
    return modConfig;
  };
}

// The Files app opens a document in place, with a security-scoped URL. Linking passes only the
// URL's text to JavaScript, so the scope must be entered natively or the file cannot be copied.
const enterSecurityScope = createInsertionMod(
  'if url.isFileURL { _ = url.startAccessingSecurityScopedResource() }',
  'return super.application(app, open: url, options: options)',
);

// Android repeats an activity's first intent when it recreates the activity or reopens it from
// Recents. JavaScript cannot tell that from a new "Open with", and would offer the file again.
const clearRepeatedIntent = createInsertionMod(
  'if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null',
  'super.onCreate(null)',
);

/** Adds the native code that "Open in Pageline" needs on each platform. */
module.exports = function withIncomingFiles(config) {
  return withMainActivity(withAppDelegate(config, enterSecurityScope), clearRepeatedIntent);
};

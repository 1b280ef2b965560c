const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE_STATEMENT = 'super.onCreate(null)';
const CLEAR_STATEMENT =
  'if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null';

/**
 * Android repeats an activity's first intent when it recreates the activity or reopens it from
 * Recents. JavaScript cannot tell that from a new "Open with", and would offer the file again.
 */
module.exports = function withSingleUseLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CLEAR_STATEMENT)) return modConfig;
    if (!contents.includes(ON_CREATE_STATEMENT)) {
      throw new Error(`Cannot patch MainActivity: statement not found: ${ON_CREATE_STATEMENT}`);
    }
    modConfig.modResults.contents = contents.replace(
      ON_CREATE_STATEMENT,
      `${CLEAR_STATEMENT}\n    ${ON_CREATE_STATEMENT}`,
    );
    return modConfig;
  });
};

const { expo } = require('../app.json');

// The development build is compiled from the root project, so only runtime values matter here.
const { name, slug, version, scheme, extra, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  extra,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};

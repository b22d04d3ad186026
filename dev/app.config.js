const { name, slug, scheme, version, ios, android } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

const { expo } = require('../app.json');

// The image paths of the root configuration do not resolve from this directory. They and the
// config plugins only affect the native build, which is made from the root.
const { icon, plugins, locales, ios, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { bundler: 'metro', output: 'single' },
};

const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function setAccentColor(config, value) {
  config.modResults = Colors.assignColorValue(config.modResults, { name: 'colorAccent', value });
  return config;
}

function addAccentToTheme(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return config;
}

/** An Expo config plugin. Without it, Android draws the date dialog and the text cursor in teal. */
module.exports = function withAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => setAccentColor(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => setAccentColor(modConfig, dark));
  return withAndroidStyles(config, addAccentToTheme);
};

const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Uses `primaryColor` instead of AppCompat's teal for the date dialog and the text selection handles.
 * The date picker's own plugin would force a light dialog in the dark theme.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};

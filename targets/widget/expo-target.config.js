const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'StillspringWidget',
  displayName: 'Stillspring',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    $accent: '#FFAA33',
    $widgetBackground: { light: '#FFF4E3', dark: '#1C2A42' },
    SceneText: { light: '#2A2522', dark: '#F6F1E8' },
  },
  images: {
    SceneLight: {
      '2x': '../../assets/icons/widget-light-2x.png',
      '3x': '../../assets/icons/widget-light-3x.png',
    },
    SceneDark: {
      '2x': '../../assets/icons/widget-dark-2x.png',
      '3x': '../../assets/icons/widget-dark-3x.png',
    },
  },
});

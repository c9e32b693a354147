const { expo } = require('../app.json');

// Native builds come from the root config, so this one needs only what the JavaScript reads.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/icons/icon.png' },
};

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'StillspringWatch',
  displayName: 'Stillspring',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/icon.png',
  frameworks: ['HealthKit', 'SwiftUI', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
  colors: { $accent: '#FFAA33' },
  images: {
    MascotSeated: { '2x': '../../assets/icons/watch-mascot-seated.png' },
    MascotCelebrate: { '2x': '../../assets/icons/watch-mascot-celebrate.png' },
    MascotFace: { '2x': '../../assets/icons/watch-mascot-face.png' },
  },
};

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'DaykeelWatch',
  displayName: 'Daykeel',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../src/assets/icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
}

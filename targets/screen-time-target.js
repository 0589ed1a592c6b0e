/**
 * Returns the configuration of a Screen Time extension.
 * @param {Pick<import('@bacons/apple-targets/app.plugin').Config, 'type' | 'name'>} target
 * @returns {import('@bacons/apple-targets/app.plugin').ConfigFunction} A function of the Expo config.
 */
module.exports = function createScreenTimeTarget(target) {
  return config => ({
    ...target,
    deploymentTarget: '17.4',
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
    },
  })
}

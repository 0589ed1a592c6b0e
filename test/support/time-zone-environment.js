const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

/** Gives tests `setProcessTimeZone`. A test's own `process.env` is a copy, so assigning TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone
    }
  }
}

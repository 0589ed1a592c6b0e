const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = []

  async setup() {
    await super.setup()
    // A test's own `process.env` is a copy, so assigning TZ there has no effect.
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone
    }
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args)
      this.timers.push(timer)
      return timer
    }
  }

  async teardown() {
    // A pending side effect or cache expiry would run after its test file, and keep that file's modules in memory.
    this.timers.forEach(clearTimeout)
    await super.teardown()
  }
}

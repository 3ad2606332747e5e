const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment, with a global `setTimeZone`. A test's own `process.env` is a copy. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};

const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests the global `setTimeZone(name)`. A test's own process.env is a copy, so assigning its TZ
 * has no effect on Date. An environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};

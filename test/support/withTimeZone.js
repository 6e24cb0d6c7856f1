/**
 * Extends a Jest environment with the `timeZone` option and a global `setTimeZone`. Test code sees
 * a copy of `process.env`, so only the environment can change the zone that `Date` uses.
 */
module.exports = function withTimeZone(BaseEnvironment) {
  return class extends BaseEnvironment {
    constructor(config, context) {
      super(config, context);
      this.defaultTimeZone = config.projectConfig.testEnvironmentOptions.timeZone ?? 'UTC';
      this.global.setTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
      process.env.TZ = this.defaultTimeZone;
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
    }
  };
};

const { withSettingsGradle } = require('expo/config-plugins');

// The sources stay outside android/, because prebuild deletes that directory.
const WEAR_PROJECT = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`;

/** Adds the Wear OS app to the generated Gradle build as the `:wear` module. */
module.exports = function withWearApp(config) {
  return withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(WEAR_PROJECT)) {
      modConfig.modResults.contents += WEAR_PROJECT;
    }
    return modConfig;
  });
};

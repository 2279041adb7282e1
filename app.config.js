const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's default of 6 MB is below the size of an account at the row limit. */
const ASYNC_STORAGE_SIZE_MB = 256;

module.exports = ({ config }) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

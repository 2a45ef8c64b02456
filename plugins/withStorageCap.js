const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's own cap of 6 MB fills at about 1,200 properties.
const STORAGE_CAP_MB = 256;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return mod;
  });

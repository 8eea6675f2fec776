const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares the `fetch` mode. The background task needs only `processing`. */
module.exports = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

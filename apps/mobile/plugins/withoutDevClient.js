const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Prebuild applies expo-dev-client's plugin whenever it can resolve the package, even unlinked, and npm
 * hoists it from dev/. That adds a URL scheme and a local network permission, unless it has already run.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');

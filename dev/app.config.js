const createAppConfig = require('@waxwing/mobile/app.config');

/** A development build has its own ids, so it installs beside the released app. */
module.exports = (context) => {
  const config = createAppConfig(context);
  return {
    ...config,
    name: 'Waxwing Dev',
    platforms: [...config.platforms, 'web'],
    plugins: config.plugins.filter((plugin) => !String(plugin).endsWith('withoutDevClient.js')),
    web: { output: 'single' },
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
  };
};

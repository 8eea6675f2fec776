const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage refuses writes past 6 MB by default, and it holds the whole offline copy of an account. */
const ASYNC_STORAGE_SIZE_MB = 4096;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/** Android's WebView otherwise sends usage statistics to Google. */
function withoutWebViewMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return manifestConfig;
  });
}

module.exports = (config) => withoutWebViewMetrics(withAsyncStorageSize(config));

const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage refuses writes past 6 MB by default, and it holds the whole offline copy of an account. */
const ASYNC_STORAGE_SIZE_MB = 4096;

const PRIVACY_META_DATA = {
  // The WebView otherwise sends usage statistics to Google.
  'android.webkit.WebView.MetricsOptOut': 'true',
  // FCM otherwise registers the phone with Google at the first start, before notifications are allowed.
  firebase_messaging_auto_init_enabled: 'false',
};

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

function withPrivacyMetaData(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const [name, value] of Object.entries(PRIVACY_META_DATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return manifestConfig;
  });
}

module.exports = (config) => withPrivacyMetaData(withAsyncStorageSize(config));

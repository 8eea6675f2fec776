const path = require('node:path');

const APPLICATION_ID = 'app.waxwing.mobile';
const LIGHT_BACKGROUND = '#ffffff';
const DARK_BACKGROUND = '#0e0f10';
const FACE_ID_PERMISSION = 'Waxwing uses Face ID to unlock the app when you turn on the app lock.';

/** expo-notifications' badge library declares these at build time. The app sets no launcher badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-application, which expo-notifications depends on, declares it for install attribution. */
const INSTALL_REFERRER_PERMISSION = 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE';

/** The development project in dev/ reuses this configuration, so paths start from the project being built. */
module.exports = ({ projectRoot }) => {
  const getPath = (filePath) => `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;

  /** @type {import('expo/config').ExpoConfig} */
  const config = {
    name: 'Waxwing',
    slug: 'waxwing',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    scheme: ['waxwing', 'mailto'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getPath('assets/icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      // The share sheet's "Save Image" runs in the app's process.
      infoPlist: { NSPhotoLibraryAddUsageDescription: 'Waxwing saves the images that you choose to export.' },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        // The developer receives nothing: the app talks only to the server of whoever operates it.
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries({
          UserDefaults: 'CA92.1',
          FileTimestamp: 'C617.1',
          DiskSpace: 'E174.1',
          SystemBootTime: '35F9.1',
        }).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
      adaptiveIcon: {
        foregroundImage: getPath('assets/adaptive-icon.png'),
        monochromeImage: getPath('assets/adaptive-icon.png'),
        backgroundColor: DARK_BACKGROUND,
      },
      // Without them Android delays a reminder by up to an hour. From Android 14 the first is denied by default.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
      // Libraries declare these. The system's pickers need no storage permission.
      blockedPermissions: [
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ]
        .map((name) => `android.permission.${name}`)
        .concat(LAUNCHER_BADGE_PERMISSIONS, INSTALL_REFERRER_PERMISSION),
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getPath('assets/splash.png'),
          imageWidth: 96,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: getPath('assets/splash-dark.png'), backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Waxwing uses the photos that you choose to attach or upload.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-notifications', { icon: getPath('assets/notification-icon.png') }],
      ['expo-sqlite', { enableFTS: true, useSQLCipher: true }],
      'expo-background-task',
      // The app is in English only. Android would mirror it on a phone whose language reads right to left.
      ['expo-localization', { supportsRTL: false }],
      '@react-native-community/datetimepicker',
      'react-native-quick-crypto',
      getPath('plugins/withAndroidSettings.js'),
      getPath('plugins/withoutBackgroundFetch.js'),
      getPath('plugins/withoutDevClient.js'),
    ],
  };
  return config;
};

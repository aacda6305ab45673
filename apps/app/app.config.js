const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('../../package.json');

/** Google's sample apps, which show only test ads. Without any app ID, the ad library stops the app at start-up. */
const TEST_APP_IDS = {
  android: 'ca-app-pub-3940256099942544~3347511713',
  ios: 'ca-app-pub-3940256099942544~1458002511',
};

const ACCENT = '#C63D22';

/** On a phone set to Arabic or Hebrew, Android would mirror facing pages and the crop frame. */
const leftToRight = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:supportsRtl'] = 'false';
    return manifest;
  });

module.exports = {
  name: 'Puzzle Book Creator',
  slug: 'puzzle-book-creator',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.puzzlebook.creator',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.puzzlebook.creator',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT },
    // Libraries and Expo's template ask for these. Ads that are not personalized need no advertising ID.
    blockedPermissions: [
      ...[
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
        'ACCESS_ADSERVICES_AD_ID',
        'ACCESS_ADSERVICES_ATTRIBUTION',
        'ACCESS_ADSERVICES_TOPICS',
      ].map((name) => `android.permission.${name}`),
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  web: { output: 'single' },
  plugins: [
    leftToRight,
    [
      'expo-image-picker',
      {
        photosPermission: 'The photo that you pick is edited or turned into a coloring page, on this device.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT }],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: process.env.ADMOB_ANDROID_APP_ID || TEST_APP_IDS.android,
        iosAppId: process.env.ADMOB_IOS_APP_ID || TEST_APP_IDS.ios,
        delayAppMeasurementInit: true,
      },
    ],
  ],
};

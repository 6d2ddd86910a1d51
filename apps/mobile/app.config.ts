import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.yardbook.mobile';
const PRIMARY_COLOR = '#CF2A27';

/** Libraries and the project template declare these; the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
];

const config: ExpoConfig = {
  name: 'Yardbook',
  slug: 'yardbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    // AsyncStorage excludes itself by default, so a restored iPhone would keep its prices but not
    // their currency.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    // The unsaved-changes guard relies on the non-predictive Back event.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Android reads only the alpha channel, and the foreground is a one-color silhouette.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: PRIMARY_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0C0C10' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of your locomotives, cars and inventory items.',
        photosPermission: 'Add photos from your library to your locomotives, cars and inventory.',
        microphonePermission: false,
      },
    ],
    'expo-font',
    'expo-image',
    // The app is in English, and the table's pinned column assumes a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    './plugins/withAccentColor',
    ['./plugins/withReleasePermissions', { removedPermissions: UNUSED_ANDROID_PERMISSIONS }],
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';
import english from './src/locales/system/en.json';

const APP_ID = 'org.communitynetwork.app';
const PAGE = { light: '#F3F4F6', dark: '#080808' };
const RED = '#DC1E1E';
const LANGUAGES = ['en', 'bn'];

/** Expo's template and the libraries ask for these. The system's pickers need no access to storage. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: english.ios.CFBundleDisplayName,
  slug: 'community-network',
  description: 'Find blood donors, classmates, jobs, events and things for sale.',
  version: '0.1.0',
  scheme: 'communitynetwork',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./src/locales/system/${code}.json`])),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: RED,
    },
    // The offline cache and drafts belong to one account on one phone.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: RED },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash.png', backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Until a right-to-left language is added, a phone set to Arabic or Urdu must not mirror the English screens.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;

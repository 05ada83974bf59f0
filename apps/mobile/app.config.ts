import type { ExpoConfig } from 'expo/config';

const NAME = 'Community Network';
const APP_ID = 'org.communitynetwork.app';
const PAGE = { light: '#F3F4F6', dark: '#080808' };
const RED = '#DC1E1E';

const config: ExpoConfig = {
  name: NAME,
  slug: 'community-network',
  description: 'Find blood donors, classmates, jobs, events and things for sale.',
  version: '0.1.0',
  scheme: 'communitynetwork',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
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
        locationWhenInUsePermission: `${NAME} uses your location to find donors and requests near you. Your own position is rounded to about 2 km before it leaves this phone.`,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: `${NAME} uses the photos you choose for your profile, events and listings.`,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'bn'] }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;

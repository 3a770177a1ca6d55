import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ACCENT = '#0a6b62';
const appId = process.env.APP_ID ?? 'fr.jalon.app';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Jalon',
  slug: 'jalon',
  version,
  scheme: process.env.APP_SCHEME ?? 'jalon',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, appStoreUrl: process.env.APP_STORE_URL },
  android: {
    package: appId,
    adaptiveIcon: {
      backgroundColor: ACCENT,
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: ACCENT },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Jalon utilise l’appareil photo pour vos documents et votre CV.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Jalon utilise votre position pour les offres autour de vous.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    hasMapKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

export default config;

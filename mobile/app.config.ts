import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { version } from './package.json';

const ACCENT = '#0a6b62';

const settingsSchema = z.object({
  API_URL: z
    .url({ protocol: /^https$/, error: 'The server’s https address is needed.' })
    .transform((url) => url.replace(/\/+$/, '')),
  APP_ID: z.string().min(1).default('fr.jalon.app'),
  APP_SCHEME: z.string().min(1).default('jalon'),
  APP_STORE_URL: z.url().optional(),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  GOOGLE_MAPS_IOS_KEY: z.string().optional(),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
});

const CALENDAR_REASON = {
  fr: 'Jalon ajoute à votre agenda vos horaires, vos entretiens et vos rappels.',
  en: 'Jalon adds your shifts, interviews and reminders to your calendar.',
};

/**
 * iOS shows these when it asks. Android words its own questions. Apple also refuses an upload that
 * lacks the text of an API that a library merely links: motion, and reading the photo library.
 */
const REASONS = {
  fr: {
    NSCalendarsUsageDescription: CALENDAR_REASON.fr,
    NSCalendarsWriteOnlyAccessUsageDescription: CALENDAR_REASON.fr,
    NSCameraUsageDescription: 'Jalon utilise l’appareil photo pour vos documents et votre CV.',
    NSFaceIDUsageDescription: 'Jalon utilise Face ID pour protéger vos bulletins de paie.',
    NSLocationWhenInUseUsageDescription:
      'Jalon utilise votre position pour trouver les offres autour de vous.',
    NSMotionUsageDescription:
      'La localisation des offres inclut cette fonction. Jalon ne lit pas votre activité physique.',
    NSPhotoLibraryAddUsageDescription:
      'Jalon enregistre dans vos photos le document que vous choisissez d’y garder.',
    NSPhotoLibraryUsageDescription:
      'Jalon lit seulement la photo que vous choisissez comme document ou comme CV.',
  },
  en: {
    NSCalendarsUsageDescription: CALENDAR_REASON.en,
    NSCalendarsWriteOnlyAccessUsageDescription: CALENDAR_REASON.en,
    NSCameraUsageDescription: 'Jalon uses the camera to photograph your documents and your CV.',
    NSFaceIDUsageDescription: 'Jalon uses Face ID to protect your payslips.',
    NSLocationWhenInUseUsageDescription: 'Jalon uses your location to find offers near you.',
    NSMotionUsageDescription:
      'Finding nearby offers comes with this feature. Jalon does not read your physical activity.',
    NSPhotoLibraryAddUsageDescription:
      'Jalon saves to your photos the document that you choose to keep there.',
    NSPhotoLibraryUsageDescription:
      'Jalon reads only the photo that you choose as a document or a CV.',
  },
};

export default function appConfig(): ExpoConfig {
  const { data: settings, error } = settingsSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  const iosGoogleMapsApiKey = settings.GOOGLE_MAPS_IOS_KEY;
  const androidGoogleMapsApiKey = settings.GOOGLE_MAPS_ANDROID_KEY;

  return {
    name: 'Jalon',
    slug: 'jalon',
    version,
    scheme: settings.APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { fr: { ios: REASONS.fr }, en: { ios: REASONS.en } },
    ios: {
      bundleIdentifier: settings.APP_ID,
      buildNumber: String(settings.BUILD_NUMBER),
      appStoreUrl: settings.APP_STORE_URL,
      infoPlist: {
        ...REASONS.fr,
        CFBundleDevelopmentRegion: 'fr',
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
        NSLocationDefaultAccuracyReduced: true,
        // `modules/no-backup` does the same for the files that wait to be uploaded.
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      package: settings.APP_ID,
      versionCode: settings.BUILD_NUMBER,
      allowBackup: false,
      // Expo's template and libraries ask for these, for features that Jalon does not use.
      // DETECT_SCREEN_CAPTURE has to stay: expo-screen-capture needs it to start on Android 14.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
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
      ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      // From Android 12, a transfer to a new phone ignores `allowBackup`, but not this plugin's rules.
      'expo-secure-store',
      [
        'expo-build-properties',
        // An app built with the iOS 27 SDK does not launch without a scene manifest.
        { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      apiUrl: settings.API_URL,
      hasMapKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
    },
  };
}

import { LANGUAGES, type Translated } from '@shared/language';

/** What the stores look at in the two native projects. */
export interface NativeProjects {
  infoPlist: Record<string, unknown>;
  /** The text of each `InfoPlist.strings`. */
  translations: Translated;
  /** The iOS source of every library, end to end. */
  linkedCode: string;
  /** Once the libraries have added theirs. */
  androidPermissions: string[];
}

/** Each usage text, and the code that calls for it. Apple looks at what is linked, not at what runs. */
const USAGE_TEXTS: Record<string, RegExp> = {
  NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCalendarsWriteOnlyAccessUsageDescription: /requestWriteOnlyAccessToEvents/,
  NSCameraUsageDescription: /AVCaptureSession/,
  NSContactsUsageDescription: /CNContactStore/,
  NSFaceIDUsageDescription: /LAContext/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /AVAudioRecorder|requestRecordPermission/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
  // The share sheet offers "Save Image" for a photo.
  NSPhotoLibraryAddUsageDescription: /UIActivityViewController/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

export const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'READ_CALENDAR',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CALENDAR',
].map((name) => `android.permission.${name}`);

function mismatches(wanted: string[], found: string[]): string[] {
  return [
    ...wanted.filter((name) => !found.includes(name)).map((name) => `${name} is missing.`),
    ...found.filter((name) => !wanted.includes(name)).map((name) => `${name} is needless.`),
  ];
}

export function storeFaults(projects: NativeProjects): string[] {
  const { infoPlist, translations, linkedCode, androidPermissions } = projects;
  const needed = Object.keys(USAGE_TEXTS).filter((key) => USAGE_TEXTS[key]!.test(linkedCode));
  const given = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && infoPlist[key],
  );
  return [
    ...(infoPlist.UIApplicationSceneManifest ? [] : ['UIApplicationSceneManifest is missing.']),
    ...mismatches(needed, given),
    ...LANGUAGES.flatMap((language) =>
      given
        .filter((key) => !translations[language].includes(key))
        .map((key) => `${key} has no text in ${language}.`),
    ),
    ...mismatches(ANDROID_PERMISSIONS, androidPermissions),
  ];
}

import { expect, test } from 'vitest';
import { ANDROID_PERMISSIONS, storeFaults } from './storeRules';

const CAMERA = 'NSCameraUsageDescription';
const SOUND = {
  infoPlist: { UIApplicationSceneManifest: {}, [CAMERA]: 'Pour vos documents.' },
  translations: { fr: `${CAMERA} = "Pour vos documents.";`, en: `${CAMERA} = "For papers.";` },
  linkedCode: 'let session = AVCaptureSession()',
  androidPermissions: ANDROID_PERMISSIONS,
};

test.each([
  [[], {}],
  [['UIApplicationSceneManifest is missing.'], { infoPlist: { [CAMERA]: 'Pour vos documents.' } }],
  [
    ['NSMotionUsageDescription is missing.'],
    { linkedCode: `${SOUND.linkedCode}; CMMotionActivityManager()` },
  ],
  [[`${CAMERA} is needless.`], { linkedCode: '' }],
  [[`${CAMERA} has no text in en.`], { translations: { ...SOUND.translations, en: '' } }],
  [
    ['android.permission.ACCESS_FINE_LOCATION is needless.'],
    { androidPermissions: [...ANDROID_PERMISSIONS, 'android.permission.ACCESS_FINE_LOCATION'] },
  ],
])('the release check finds %j', (faults, change) => {
  expect(storeFaults({ ...SOUND, ...change })).toEqual(faults);
});

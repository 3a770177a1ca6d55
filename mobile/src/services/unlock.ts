import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Linking, Platform } from 'react-native';

export type UnlockOutcome = 'unlocked' | 'refused' | 'noLock';

/** Asks for the phone's fingerprint, face or passcode. */
export type Unlock = (prompt: { message: string; cancel: string }) => Promise<UnlockOutcome>;

export const deviceUnlock: Unlock = async ({ message, cancel }) => {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noLock';
  const { success } = await authenticateAsync({ promptMessage: message, cancelLabel: cancel });
  return success ? 'unlocked' : 'refused';
};

/** iOS has no public link to its passcode page, only to the app's own page in Settings. */
export function openLockSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.SECURITY_SETTINGS')
    : Linking.openSettings();
}

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type UnlockOutcome = 'unlocked' | 'refused' | 'noLock';

/** Asks for the phone's fingerprint, face or passcode. */
export type Unlock = (prompt: { message: string; cancel: string }) => Promise<UnlockOutcome>;

export const deviceUnlock: Unlock = async ({ message, cancel }) => {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noLock';
  const { success } = await authenticateAsync({ promptMessage: message, cancelLabel: cancel });
  return success ? 'unlocked' : 'refused';
};

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { onWipe } from '../../data/session';
import { useServices } from '../../services';
import type { Unlock, UnlockOutcome } from '../../services/unlock';

/** One unlock opens every vault file, until the app leaves the screen. It is never stored. */
export const useLock = create<{ state: UnlockOutcome | 'locked' | 'asking' }>(() => ({
  state: 'locked',
}));

export async function askUnlock(unlock: Unlock, prompt: Parameters<Unlock>[0]): Promise<void> {
  const { state } = useLock.getState();
  if (state === 'unlocked' || state === 'asking') return;
  useLock.setState({ state: 'asking' });
  useLock.setState({ state: await unlock(prompt).catch(() => 'refused' as const) });
}

/** Android's passcode screen itself puts the app in the background, so a question under way is left alone. */
function lock(): void {
  if (useLock.getState().state !== 'asking') useLock.setState({ state: 'locked' });
}

onWipe(lock);

export function LockInBackground(): null {
  const { files } = useServices();
  useEffect(() => {
    // The app may have been killed with a copy still on the disk.
    void files.clearTemporary();
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      lock();
      void files.clearTemporary();
    });
    return () => listener.remove();
  }, [files]);
  return null;
}

import { create } from 'zustand';
import { onWipe } from '../../../data/wipes';
import { useOnBackground } from '../../../hooks';
import type { Unlock, UnlockOutcome } from '../../../services/unlock';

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
  useOnBackground(lock);
  return null;
}

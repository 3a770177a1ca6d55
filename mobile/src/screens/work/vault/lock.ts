import { useRef } from 'react';
import { create } from 'zustand';
import { MINUTE_MS } from '@shared/time';
import { onWipe } from '../../../data/wipes';
import { useOnBackground, useOnForeground } from '../../../hooks';
import { useServices } from '../../../services';
import type { Unlock, UnlockOutcome } from '../../../services/unlock';

/** Time enough to share or save a file. Past it, the phone may have changed hands. */
const HAND_OVER_MS = 5 * MINUTE_MS;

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
  const locksAt = useRef(Infinity);
  useOnBackground(() => {
    if (files.coversApp()) locksAt.current = Date.now() + HAND_OVER_MS;
    else lock();
  });
  useOnForeground(() => {
    if (Date.now() > locksAt.current) lock();
    locksAt.current = Infinity;
  });
  return null;
}

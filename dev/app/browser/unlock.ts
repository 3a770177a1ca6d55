import type { Unlock } from '@jalon/mobile/src/services/unlock';

/** The browser's own question stands for the fingerprint. Set `dev.noLock` to be a phone with none. */
export const browserUnlock: Unlock = async ({ message }) => {
  if (localStorage.getItem('dev.noLock')) return 'noLock';
  return confirm(message) ? 'unlocked' : 'refused';
};

export function setPretendLock(): void {
  localStorage.removeItem('dev.noLock');
}

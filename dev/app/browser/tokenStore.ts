import type { TokenStore } from '@jalon/mobile/src/services/tokenStore';

/** A browser keeps the app's stores in the same place, where a wipe may take the session's token but no other. */
const keyOf = (name: string): string => (name === 'jalon.token' ? name : `dev.${name}`);

export const browserTokenStore: TokenStore = {
  read: async (name) => localStorage.getItem(keyOf(name)),
  write: async (name, token) => localStorage.setItem(keyOf(name), token),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};

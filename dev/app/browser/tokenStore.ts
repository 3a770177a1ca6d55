import type { TokenStore } from '@jalon/mobile/src/services/tokenStore';

export const browserTokenStore: TokenStore = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, token) => localStorage.setItem(name, token),
  remove: async (name) => localStorage.removeItem(name),
};

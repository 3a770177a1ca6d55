import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  read(name: string): Promise<string | null>;
  write(name: string, token: string): Promise<void>;
  remove(name: string): Promise<void>;
}

// A token must not follow a backup onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, token) => SecureStore.setItemAsync(name, token, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};

import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Vault: undefined;
  }
}

export const vault: Feature = {};

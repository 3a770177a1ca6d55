import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Advances: undefined;
  }
}

export const advances: Feature = {};

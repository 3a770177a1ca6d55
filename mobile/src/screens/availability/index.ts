import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Availability: undefined;
  }
}

export const availability: Feature = {};

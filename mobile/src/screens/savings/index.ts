import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Savings: undefined;
  }
}

export const savings: Feature = {};

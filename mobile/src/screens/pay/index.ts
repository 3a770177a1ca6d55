import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    PayCheck: undefined;
    Declaration: undefined;
  }
}

export const pay: Feature = {};

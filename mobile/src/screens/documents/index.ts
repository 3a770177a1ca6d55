import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Documents: undefined;
  }
}

export const documents: Feature = {};

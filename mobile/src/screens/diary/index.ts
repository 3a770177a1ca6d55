import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Diary: undefined;
  }
}

export const diary: Feature = {};

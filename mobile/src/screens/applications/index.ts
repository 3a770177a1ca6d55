import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Application: { id: string };
  }
}

export const applications: Feature = {};

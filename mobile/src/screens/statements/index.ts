import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Activity: undefined;
    Statement: { id: string };
  }
}

export const statements: Feature = {};

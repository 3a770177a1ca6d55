import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Assignments: undefined;
    Assignment: { id: string };
  }
}

export const assignments: Feature = {};

import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Allowances: undefined;
  }
}

export const allowances: Feature = {};

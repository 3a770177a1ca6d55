import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Contracts: undefined;
    Contract: { id: string };
  }
}

export const contracts: Feature = {};

import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Proposals: undefined;
    Proposal: { id: string };
  }
}

export const proposals: Feature = {};

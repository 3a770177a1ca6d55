import type { Feature } from '../../navigation/feature';

declare module '../../navigation/feature' {
  interface StackScreens {
    Offer: { id: string };
  }
}

export const offers: Feature = {};

import type { Feature } from '../../navigation/feature';
import { OfferScreen } from './OfferScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Offer: { id: string };
  }
}

export const offers: Feature = {
  screens: {
    Offer: { component: OfferScreen, path: 'offers/:id', title: 'offers.title', access: 'public' },
  },
};

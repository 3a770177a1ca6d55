import type { Feature } from '../../../navigation/feature';
import { OfferScreen } from './OfferScreen';
import { SearchScreen } from './SearchScreen';
import { texts } from './texts';

export const search: Feature = {
  texts: () => texts,
  tabs: {
    Search: {
      getComponent: () => SearchScreen,
      title: 'search.tab',
      access: 'public',
      icon: { idle: 'search-outline', active: 'search' },
    },
  },
  screens: {
    Offer: { getComponent: () => OfferScreen, title: 'offers.title', access: 'public' },
  },
};

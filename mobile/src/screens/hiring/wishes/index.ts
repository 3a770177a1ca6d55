import { wishRefusals } from '@shared/hiring/wishes/refusals';
import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';
import { WishesScreen } from './WishesScreen';

export const wishes: Feature = {
  texts: () => texts,
  refusals: () => [wishRefusals],
  screens: {
    Wishes: {
      getComponent: () => WishesScreen,
      title: 'wishes.title',
      access: 'public',
      menu: { group: 'file', rank: 8, icon: 'sparkles', hint: 'wishes.menuHint' },
    },
  },
};

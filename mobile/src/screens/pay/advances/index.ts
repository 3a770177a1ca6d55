import { advanceRefusals } from '@shared/pay/advances/refusals';
import type { Feature } from '../../../navigation/feature';
import { AdvancesScreen } from './AdvancesScreen';
import { texts } from './texts';

export const advances: Feature = {
  texts: () => texts,
  refusals: () => [advanceRefusals],
  screens: {
    Advances: {
      getComponent: () => AdvancesScreen,
      title: 'advances.title',
      access: 'worker',
      menu: { group: 'money', rank: 1, icon: 'cash', hint: 'advances.menuHint' },
    },
  },
};

import { allowanceRefusals } from '@shared/pay/allowances/refusals';
import type { Feature } from '../../../navigation/feature';
import { AllowancesScreen } from './AllowancesScreen';
import { texts } from './texts';

export const allowances: Feature = {
  texts: () => texts,
  refusals: () => [allowanceRefusals],
  screens: {
    Allowances: {
      getComponent: () => AllowancesScreen,
      title: 'allowances.title',
      access: 'worker',
      menu: { group: 'money', rank: 3, icon: 'gift', hint: 'allowances.menuHint' },
    },
  },
};

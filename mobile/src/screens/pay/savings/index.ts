import { savingsRefusals } from '@shared/pay/savings/refusals';
import type { Feature } from '../../../navigation/feature';
import { SavingsScreen } from './SavingsScreen';
import { texts } from './texts';

export const savings: Feature = {
  texts: () => texts,
  refusals: () => [savingsRefusals],
  screens: {
    Savings: {
      getComponent: () => SavingsScreen,
      title: 'savings.title',
      access: 'worker',
      menu: { group: 'money', rank: 2, icon: 'wallet', hint: 'savings.menuHint' },
    },
  },
};

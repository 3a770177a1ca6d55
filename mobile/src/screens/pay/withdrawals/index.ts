import { withdrawalRefusals } from '@shared/pay/withdrawals/refusals';
import type { Feature } from '../../../navigation/feature';
import { texts } from './texts';
import { WithdrawalsScreen } from './WithdrawalsScreen';

export const withdrawals: Feature = {
  texts: () => texts,
  refusals: () => [withdrawalRefusals],
  screens: {
    Withdrawals: {
      getComponent: () => WithdrawalsScreen,
      title: 'withdrawals.title',
      access: 'worker',
    },
  },
};

import { salaryRefusals } from '@shared/pay/salaries/refusals';
import type { Feature } from '../../../navigation/feature';
import { PayCheckScreen } from './PayCheckScreen';
import { SalaryScreen } from './SalaryScreen';
import { texts } from './texts';

export const salaries: Feature = {
  texts,
  refusals: [salaryRefusals],
  screens: {
    PayCheck: {
      component: PayCheckScreen,
      title: 'check.title',
      access: 'worker',
      menu: { group: 'hours', rank: 3, icon: 'calculator', hint: 'salaries.menuHint' },
    },
    Salary: {
      component: SalaryScreen,
      title: 'salaries.title',
      access: 'worker',
    },
  },
};

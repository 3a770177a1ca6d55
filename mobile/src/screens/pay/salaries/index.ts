import { salaryRefusals } from '@shared/pay/salaries/refusals';
import type { Feature } from '../../../navigation/feature';
import { SalaryScreen } from './SalaryScreen';
import { texts } from './texts';

export const salaries: Feature = {
  texts: () => texts,
  refusals: () => [salaryRefusals],
  screens: {
    Salary: {
      getComponent: () => SalaryScreen,
      title: 'salaries.title',
      access: 'worker',
    },
  },
};

import type { Feature } from '../../navigation/feature';
import { SalaryScreen } from './SalaryScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Salary: { id: string };
  }
}

export const salaries: Feature = {
  screens: {
    Salary: {
      component: SalaryScreen,
      path: 'salaries/:id',
      title: 'salaries.title',
      access: 'worker',
    },
  },
};

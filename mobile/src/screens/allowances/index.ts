import type { Feature } from '../../navigation/feature';
import { AllowancesScreen } from './AllowancesScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Allowances: undefined;
  }
}

export const allowances: Feature = {
  screens: {
    Allowances: {
      component: AllowancesScreen,
      path: 'allowances',
      title: 'allowances.title',
      access: 'worker',
    },
  },
};

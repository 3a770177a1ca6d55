import type { Feature } from '../../navigation/feature';
import { SavingsScreen } from './SavingsScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Savings: undefined;
  }
}

export const savings: Feature = {
  screens: {
    Savings: {
      component: SavingsScreen,
      path: 'savings',
      title: 'savings.title',
      access: 'worker',
    },
  },
};

import type { Feature } from '../../navigation/feature';
import { AdvancesScreen } from './AdvancesScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Advances: undefined;
  }
}

export const advances: Feature = {
  screens: {
    Advances: {
      component: AdvancesScreen,
      path: 'advances',
      title: 'advances.title',
      access: 'worker',
    },
  },
};

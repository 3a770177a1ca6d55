import type { Feature } from '../../navigation/feature';
import { DeclarationScreen } from './DeclarationScreen';
import { PayCheckScreen } from './PayCheckScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    PayCheck: undefined;
    Declaration: undefined;
  }
}

export const pay: Feature = {
  screens: {
    PayCheck: {
      component: PayCheckScreen,
      path: 'pay-check',
      title: 'pay.title',
      access: 'worker',
    },
    Declaration: {
      component: DeclarationScreen,
      path: 'declaration',
      title: 'pay.declaration.title',
      access: 'worker',
    },
  },
};

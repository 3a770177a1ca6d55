import { payRefusals } from '@shared/pay/check/refusals';
import type { Feature } from '../../../navigation/feature';
import { DeclarationScreen } from './DeclarationScreen';
import { texts } from './texts';

export const check: Feature = {
  texts: () => texts,
  refusals: () => [payRefusals],
  screens: {
    Declaration: {
      getComponent: () => DeclarationScreen,
      title: 'check.declaration.title',
      access: 'worker',
      menu: { group: 'hours', rank: 4, icon: 'clipboard', hint: 'check.menuHint' },
    },
  },
};

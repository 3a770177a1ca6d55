import { statementRefusals } from '@shared/pay/statements/refusals';
import type { Feature } from '../../../navigation/feature';
import { ActivityScreen, type ActivityView } from './ActivityScreen';
import { StatementScreen } from './StatementScreen';
import { texts } from './texts';

declare module '../../../navigation/feature' {
  interface OptionalParams {
    Activity: { view?: ActivityView };
  }
}

export const statements: Feature = {
  texts: () => texts,
  refusals: () => [statementRefusals],
  screens: {
    Activity: {
      getComponent: () => ActivityScreen,
      title: 'statements.activity',
      access: 'worker',
      menu: { group: 'hours', rank: 1, icon: 'time', hint: 'statements.menuHint' },
    },
    Statement: {
      getComponent: () => StatementScreen,
      title: 'statements.title',
      access: 'worker',
    },
  },
};

import type { Feature } from '../../navigation/feature';
import { ActivityScreen } from './ActivityScreen';
import { StatementScreen } from './StatementScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Activity: undefined;
    Statement: { id: string };
  }
}

export const statements: Feature = {
  screens: {
    Activity: {
      component: ActivityScreen,
      path: 'activity',
      title: 'statements.activity',
      access: 'worker',
    },
    Statement: {
      component: StatementScreen,
      path: 'statements/:id',
      title: 'statements.title',
      access: 'worker',
    },
  },
};

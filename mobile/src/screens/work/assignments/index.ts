import type { Feature } from '../../../navigation/feature';
import { AssignmentsScreen } from './AssignmentsScreen';
import { texts } from './texts';

export const assignments: Feature = {
  texts: () => texts,
  screens: {
    Assignments: {
      getComponent: () => AssignmentsScreen,
      title: 'assignments.title',
      access: 'worker',
      menu: { group: 'schedule', rank: 4, icon: 'briefcase', hint: 'assignments.menuHint' },
    },
  },
};

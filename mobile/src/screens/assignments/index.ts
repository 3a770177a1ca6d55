import type { Feature } from '../../navigation/feature';
import { AssignmentScreen } from './AssignmentScreen';
import { AssignmentsScreen } from './AssignmentsScreen';
import { FetchAhead } from './FetchAhead';

declare module '../../navigation/feature' {
  interface StackScreens {
    Assignments: undefined;
    Assignment: { id: string };
  }
}

export const assignments: Feature = {
  screens: {
    Assignments: {
      component: AssignmentsScreen,
      path: 'assignments',
      title: 'assignments.title',
      access: 'worker',
    },
    Assignment: {
      component: AssignmentScreen,
      path: 'assignments/:id',
      title: 'assignments.going',
      access: 'worker',
    },
  },
  Background: FetchAhead,
};

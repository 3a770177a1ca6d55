import type { Feature } from '../../../navigation/feature';
import { AssignmentScreen } from './AssignmentScreen';
import { texts } from './texts';

export const job: Feature = {
  texts: () => texts,
  screens: {
    Assignment: {
      getComponent: () => AssignmentScreen,
      title: 'assignments.going',
      access: 'worker',
    },
  },
};

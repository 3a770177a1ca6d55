import type { Feature } from '../../navigation/feature';
import { WorkScreen } from './WorkScreen';

export const workers: Feature = {
  tabs: {
    Work: {
      component: WorkScreen,
      path: 'work',
      title: 'workers.tab',
      access: 'worker',
      icon: { idle: 'briefcase-outline', active: 'briefcase' },
    },
  },
};

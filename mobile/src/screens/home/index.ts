import type { Feature } from '../../navigation/feature';
import { FetchAhead } from './FetchAhead';
import { texts } from './texts';
import { WorkScreen } from './WorkScreen';

export const home: Feature = {
  texts,
  tabs: {
    Work: {
      component: WorkScreen,
      title: 'home.tab',
      access: 'worker',
      icon: { idle: 'briefcase-outline', active: 'briefcase' },
    },
  },
  Background: FetchAhead,
};

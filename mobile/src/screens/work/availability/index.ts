import { availabilityRefusals } from '@shared/work/availability/refusals';
import type { Feature } from '../../../navigation/feature';
import { AvailabilityScreen } from './AvailabilityScreen';
import { texts } from './texts';

export const availability: Feature = {
  texts: () => texts,
  refusals: () => [availabilityRefusals],
  screens: {
    Availability: {
      getComponent: () => AvailabilityScreen,
      title: 'availability.title',
      access: 'worker',
      menu: { group: 'schedule', rank: 1, icon: 'calendar', hint: 'availability.menuHint' },
    },
  },
};

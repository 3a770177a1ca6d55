import type { Feature } from '../../navigation/feature';
import { AvailabilityScreen } from './AvailabilityScreen';

declare module '../../navigation/feature' {
  interface StackScreens {
    Availability: undefined;
  }
}

export const availability: Feature = {
  screens: {
    Availability: {
      component: AvailabilityScreen,
      path: 'availability',
      title: 'availability.title',
      access: 'worker',
    },
  },
};

import { shiftRefusals } from '@shared/work/shifts/refusals';
import type { Feature } from '../../../navigation/feature';
import { PatternScreen } from './PatternScreen';
import { texts } from './texts';

export const shifts: Feature = {
  texts: () => texts,
  refusals: () => [shiftRefusals],
  screens: {
    ShiftPattern: {
      getComponent: () => PatternScreen,
      title: 'shifts.pattern.title',
      access: 'worker',
    },
  },
};

import type { CalendarKind } from '@shared/work/availability/calendar';
import type { IconName } from '../../../components';
import type { Mood } from '../../../theme';

export const MARKS: Record<CalendarKind, { icon: IconName; mood: Mood }> = {
  leave: { icon: 'sunny', mood: 'warning' },
  assignment: { icon: 'briefcase', mood: 'info' },
  unavailable: { icon: 'close', mood: 'danger' },
  available: { icon: 'checkmark', mood: 'success' },
};

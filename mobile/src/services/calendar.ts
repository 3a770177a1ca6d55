import {
  AlarmMethod,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { Instant } from '@shared/time';

export interface Appointment {
  title: string;
  startAt: Instant;
  endAt: Instant;
  location?: string;
  notes?: string;
  /** How long before its start the phone rings. */
  alarmMinutes: number;
}

/** The phone's own calendar. Jalon only adds to it, and never reads what is there. */
interface PhoneCalendar {
  add(appointment: Appointment, timeZone: string): Promise<void>;
}

/** Asks for the permission if need be. */
export type OpenCalendar = () => Promise<PhoneCalendar | 'denied' | 'noCalendar'>;

export const openDeviceCalendar: OpenCalendar = async () => {
  // Android, and iOS before 17, have no such level and ask for the whole calendar.
  const writeOnly = true;
  if (!(await requestCalendarPermissions(writeOnly)).granted) return 'denied';

  const calendar = await defaultCalendar();
  if (!calendar) return 'noCalendar';

  return {
    async add({ startAt, endAt, alarmMinutes, ...wording }, timeZone) {
      await calendar.createEvent({
        ...wording,
        startDate: new Date(startAt),
        endDate: new Date(endAt),
        timeZone,
        alarms: [{ relativeOffset: -alarmMinutes, method: AlarmMethod.ALERT }],
      });
    },
  };
};

/** Android has no default calendar, and a phone with no account may have none at all. */
async function defaultCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const usable = (await getCalendars()).filter((one) => one.allowsModifications && one.isVisible);
  return usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
}

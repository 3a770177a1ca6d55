import type { Appointment, OpenCalendar } from '@jalon/mobile/src/services/calendar';

/** `dev.calendar` holds what was added. Set `dev.calendarDenied` to be a phone that refuses. */
export const openBrowserCalendar: OpenCalendar = async () => {
  if (localStorage.getItem('dev.calendarDenied')) return 'denied';
  return {
    async add(appointment) {
      const held: Appointment[] = JSON.parse(localStorage.getItem('dev.calendar') ?? '[]');
      localStorage.setItem('dev.calendar', JSON.stringify([...held, appointment]));
    },
  };
};

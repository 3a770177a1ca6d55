import { openDeviceCalendar } from '../src/services/calendar';
import { createEvent, DENIED, native } from './support/native';

const { requestCalendarPermissions } = native.CalendarNext;

test('an appointment goes to the phone’s calendar with its alarm, by write-only access', async () => {
  const [startAt, endAt] = ['2027-01-08T12:00:00.000Z', '2027-01-08T20:00:00.000Z'];
  const calendar = await openDeviceCalendar();
  await calendar.add({ title: 'Cariste', startAt, endAt, alarmMinutes: 60 }, 'Europe/Paris');

  expect(requestCalendarPermissions).toHaveBeenCalledWith(true);
  expect(createEvent).toHaveBeenCalledWith({
    title: 'Cariste',
    startDate: startAt,
    endDate: endAt,
    timeZone: 'Europe/Paris',
    alarms: [{ relativeOffset: -60, method: 'alert' }],
  });
});

test('a refused permission gives no calendar', async () => {
  requestCalendarPermissions.mockResolvedValueOnce(DENIED);
  expect(await openDeviceCalendar()).toBe('denied');
});

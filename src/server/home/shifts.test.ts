import { beforeEach, expect, test } from 'vitest';
import { homeRoutes } from '@shared/home/routes';
import { daysFromTo } from '@shared/time';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { kindOn } from '@shared/work/availability/calendar';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { workerOnAssignment } from '../../../dev/fixtures/pay';
import { inboxTitles, putAssignment } from '../../../dev/fixtures/workers';
import { serverForSuite } from '../../../test/support/suite';

const server = await serverForSuite();
const NIGHT = { start: '21:00', end: '05:00', breakMinutes: 30 };
const PATTERN = { weekdays: [5, 6], weeks: [NIGHT], firstWeek: '2027-01-04' };
beforeEach(() => server.clock.set('2027-01-02T09:00:00Z'));

test('the calendar marks the days of a pattern, which outlasts a change by the agency', async () => {
  const { worker, assignment: params } = await workerOnAssignment(server);
  async function marked() {
    const { entries } = await worker.call(availabilityRoutes.calendar);
    return daysFromTo('2027-01-11', '2027-01-17').filter((day) => kindOn(entries, day));
  }
  expect(await marked()).toEqual(daysFromTo('2027-01-11', '2027-01-15'));

  const empty = { ...PATTERN, weeks: [{ ...NIGHT, end: '21:00' }] };
  await expect(
    worker.call(assignmentRoutes.setPattern, { params, body: empty }),
  ).rejects.toMatchObject({ code: 'shift_empty', field: 'weeks' });

  await worker.call(assignmentRoutes.setPattern, { params, body: PATTERN });
  await putAssignment(server, worker.workerRef, { ref: 'A', contactRole: 'Accueil' });
  expect(await marked()).toEqual(['2027-01-15', '2027-01-16']);
});

test('an assignment stays on the home and ahead until its last night ends', async () => {
  const { worker } = await workerOnAssignment(server, {
    shifts: [{ ...NIGHT, date: '2027-01-29' }],
  });
  async function shownAt(instant: string) {
    server.clock.set(instant);
    const { items } = await worker.call(assignmentRoutes.list, { query: { when: 'ahead' } });
    return [(await worker.call(homeRoutes.read)).assignment?.ref, items[0]?.ref];
  }

  expect(await shownAt('2027-01-29T23:30:00Z')).toEqual(['A', 'A']);
  expect(await shownAt('2027-01-30T04:30:00Z')).toEqual([undefined, undefined]);
});

test('the worker is told when a shift to come moves, and not when a past one does', async () => {
  server.clock.set('2027-01-12T09:00:00Z');
  const [past, ahead] = ['2027-01-05', '2027-01-13'].map((date) => ({ ...NIGHT, date }));
  const { worker } = await workerOnAssignment(server, { shifts: [past, ahead] });

  await putAssignment(server, worker.workerRef, { ref: 'A', shifts: [ahead] });
  expect(await inboxTitles(worker)).toHaveLength(1);
  await putAssignment(server, worker.workerRef, {
    ref: 'A',
    shifts: [{ ...ahead, start: '20:00' }],
  });
  expect(await inboxTitles(worker)).toHaveLength(2);
});

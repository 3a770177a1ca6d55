import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { daysFromTo, shiftDay } from '@shared/time';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { agencyAvailabilityRoutes } from '@shared/work/availability/agencyRoutes';
import { AVAILABILITY_KINDS } from '@shared/work/availability/availability';
import { firstFreeDay, kindOn } from '@shared/work/availability/calendar';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { eventsAbout, putAssignment } from '../../../../dev/fixtures/workers';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-02T09:00:00Z'));

const MARCH = { kind: 'available', from: '2027-03-01', to: '2027-03-31' } as const;

test('each day has the kind of the last range that covered it, and lies in one range', async () => {
  const worker = await server.signUpWorker();
  const anyRange = fc
    .tuple(fc.constantFrom(...AVAILABILITY_KINDS), fc.nat(20), fc.nat(10))
    .map(([kind, start, length]) => ({
      kind,
      from: shiftDay('2027-03-15', start),
      to: shiftDay('2027-03-15', start + length),
    }));
  const expected = new Map<string, string>();
  for (const body of fc.sample(anyRange, 40)) {
    await worker.call(availabilityRoutes.add, { body });
    for (const day of daysFromTo(body.from, body.to)) expected.set(day, body.kind);
    const { entries } = await worker.call(availabilityRoutes.calendar);
    const days = entries.flatMap(({ from, to, kind }) =>
      daysFromTo(from, to).map((day) => [day, kind]),
    );
    expect(days).toEqual([...expected].sort());
  }
});

test('a range is added, edited and deleted by its worker alone, and the agency follows', async () => {
  const [worker, other] = await Promise.all([server.signUpWorker(), server.signUpWorker()]);
  const { workerRef } = worker;
  const held = async () =>
    (await server.agency.call(agencyAvailabilityRoutes.list, { params: { workerRef } })).items;
  const params = await worker.call(availabilityRoutes.add, { body: MARCH });
  const body = { ...MARCH, kind: 'unavailable', to: '2027-03-10' } as const;
  await expect(other.call(availabilityRoutes.change, { params, body })).rejects.toMatchObject({
    status: 404,
  });
  await expect(other.call(availabilityRoutes.remove, { params })).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    worker.call(availabilityRoutes.change, { params, body: { ...body, to: '2027-02-01' } }),
  ).rejects.toMatchObject({ code: 'range_reversed' });

  await worker.call(availabilityRoutes.change, { params, body });
  expect(await held()).toEqual([{ ...params, ...body }]);
  await worker.call(availabilityRoutes.remove, { params });
  expect(await held()).toEqual([]);
  expect(await eventsAbout(server, workerRef)).toEqual([
    'worker.linked',
    ...Array(3).fill('availability.changed'),
  ]);
});

test('twenty ranges sent at once over the same days leave one', async () => {
  const worker = await server.signUpWorker();
  expect(await race(20, () => worker.call(availabilityRoutes.add, { body: MARCH }))).toEqual({
    ok: 20,
  });
  expect((await worker.call(availabilityRoutes.calendar)).entries).toHaveLength(1);
});

test('the calendar shows assignments and leave, but not those that were cancelled', async () => {
  const worker = await server.signUpWorker();
  const request = (from: string, to: string) =>
    worker.call(leaveRoutes.request, { body: { type: 'paid', from, to } });
  await putAssignment(server, worker.workerRef);
  await request('2027-01-28', '2027-02-02');
  await worker.call(leaveRoutes.cancel, { params: await request('2027-02-03', '2027-02-04') });
  await server.agency.call(agencyAssignmentRoutes.cancel, {
    params: await putAssignment(server, worker.workerRef),
  });

  const { from, entries } = await worker.call(availabilityRoutes.calendar);
  expect(from).toBe('2026-12-01');
  expect(entries).toMatchObject([
    { kind: 'assignment', from: '2027-01-04', to: '2027-01-29' },
    { kind: 'leave', pending: true },
  ]);
  expect(kindOn(entries, '2027-01-28')).toBe('leave');
  expect(firstFreeDay(entries, '2027-01-10')).toBe('2027-02-03');
});

import { expect, test } from 'vitest';
import { commonRefusals } from '@shared/api/refusals';
import { createLane } from './lane';

const BUSY = { code: 'server_busy' };
const laneWith = (rules) =>
  createLane({ atOnce: 1, maxWaitMs: 60_000, refusal: commonRefusals.server_busy, ...rules });

test('someone’s first request goes ahead of someone else’s backlog', async () => {
  const lane = laneWith({});
  const served: string[] = [];
  const leave = await lane.enter('Awa');
  const waiting = ['Awa', 'Awa', 'Karim'].map((who) => lane.run(who, async () => served.push(who)));
  expect(served).toEqual([]);
  leave();
  await Promise.all(waiting);
  expect(served).toEqual(['Karim', 'Awa', 'Awa']);
});

test('a wait has a limit, and neither a refusal nor a failure keeps a place', async () => {
  const lane = laneWith({ maxWaitMs: 10 });
  const leave = await lane.enter('Awa');
  await expect(lane.enter('Karim')).rejects.toMatchObject(BUSY);
  leave();
  await expect(lane.run('Karim', () => Promise.reject(new Error('No')))).rejects.toThrow('No');
  expect(await lane.run('Karim', async () => 'done')).toBe('done');
});

test('one caller cannot take every place', async () => {
  const lane = laneWith({ atOnce: 3, maxEach: 2 });
  await Promise.all([lane.enter('Awa'), lane.enter('Awa')]);
  await expect(lane.enter('Awa')).rejects.toMatchObject(BUSY);
  await expect(lane.enter('Karim')).resolves.toBeTypeOf('function');
});

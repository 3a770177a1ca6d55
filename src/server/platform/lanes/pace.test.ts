import { expect, test } from 'vitest';
import { createPace } from './pace';

test('the pace grows while mail is taken, and pauses for longer each time it is put off', () => {
  let now = 0;
  const pace = createPace({ maxAtOnce: 10 }, () => now);
  for (let count = 0; count < 20; count += 1) pace.taken();
  expect(pace.atOnce()).toBe(10);

  function secondsPaused() {
    const start = now;
    pace.putOff();
    pace.taken();
    pace.putOff();
    while (pace.atOnce() === 0) now += 1000;
    return (now - start) / 1000;
  }
  expect(Array.from({ length: 6 }, secondsPaused)).toEqual([1, 2, 4, 8, 10, 10]);
  expect([pace.atOnce(), pace.isRecovering()]).toEqual([3, true]);

  pace.taken();
  expect([pace.atOnce(), pace.isRecovering()]).toEqual([4, false]);
  expect(secondsPaused()).toBe(1);
});

test('no more are offered than the minute has left', () => {
  let now = 0;
  const pace = createPace({ maxAtOnce: 10, perMinute: 2 }, () => now);
  expect(pace.atOnce()).toBe(2);
  pace.taken();
  pace.taken();
  now = 59_000;
  expect(pace.atOnce()).toBe(0);
  now = 60_000;
  expect(pace.atOnce()).toBe(2);
});

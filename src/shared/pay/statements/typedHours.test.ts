import { expect, test } from 'vitest';
import { readingsOf } from './typedHours';

test.each([
  ['8,50', [510, 530]],
  ['8.30', [498, 510]],
  ['8,5', [510]],
  ['7,75', [465]],
  ['8,00', [480]],
  ['850', [530]],
  ['8 h 50', [530]],
  ['25,5', []],
  ['', []],
])('"%s" can mean %j minutes', (typed, minutes) => {
  expect(readingsOf(typed)).toEqual(minutes);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantAt, shiftDay } from '../../time';
import { weeksFrom } from '../shifts/pattern';
import { nextWork, shiftsAhead } from './agenda';
import { assignmentStage } from './schedule';

const timeZone = 'Europe/Paris';
const at = (moment: string) => instantAt(timeZone, `2027-${moment.slice(0, 5)}`, moment.slice(6));
const [morning, afternoon, night] = [
  ['05:00', '13:00'],
  ['13:00', '21:00'],
  ['21:00', '05:00'],
].map(([start, end]) => ({ start, end, breakMinutes: 30 }));

const bare = {
  startAt: at('01-04 05:00'),
  endAt: '2027-01-22',
  cancelledAt: null,
  cancellation: null,
  shifts: [],
  shiftPattern: null,
};
const shiftPattern = {
  weekdays: [1, 2, 3, 4, 5],
  weeks: [morning, afternoon, night],
  firstWeek: '2027-01-06',
};
const rotating = { ...bare, shiftPattern };
const agenda = (assignments, moment: string, leave = []) => ({
  assignments,
  leave,
  timeZone,
  now: at(moment),
});

test.each([
  ['01-02 10:00', '01-04', morning],
  ['01-08 12:59', '01-08', morning],
  ['01-08 13:00', '01-11', afternoon],
  ['01-19 00:30', '01-18', night],
  ['01-23 00:30', '01-22', night],
])('on 3×8, at %s the next shift is that of %s', (moment, day, hours) => {
  expect(nextWork(agenda([rotating], moment))?.shift).toMatchObject({
    ...hours,
    date: `2027-${day}`,
  });
});

test('a turn of weeks goes round, before its first week as after it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -999, max: 999 }),
      fc.integer({ min: 1, max: 3 }),
      (days, count) => {
        const pattern = { ...shiftPattern, weeks: shiftPattern.weeks.slice(0, count) };
        const [first, ...others] = weeksFrom(pattern, shiftDay('2027-01-04', days));
        expect(weeksFrom(pattern, shiftDay('2027-01-11', days))).toEqual([...others, first]);
      },
    ),
  );
});

test('the agency’s shifts win over a pattern, and leave or an early end takes shifts away', () => {
  const days = (assignment, leave?) =>
    shiftsAhead(agenda([assignment], '01-18 09:00', leave)).map(({ date }) => date.slice(8));
  const shortened = {
    cancelledAt: at('01-15 10:00'),
    cancellation: { by: 'client', lastDay: '2027-01-19' },
  };

  expect(days({ ...rotating, shifts: [{ ...morning, date: '2027-01-20' }] })).toEqual(['20']);
  expect(days(rotating, [{ from: '2027-01-19', to: '2027-01-21' }])).toEqual(['18', '22']);
  expect(days({ ...rotating, ...shortened })).toEqual(['18', '19']);
});

test('an assignment with unknown hours is not hidden by the shifts of a later one', () => {
  const later = { ...rotating, startAt: at('01-25 05:00'), endAt: '2027-01-29' };
  expect(nextWork(agenda([later, bare], '01-12 09:00'))).toMatchObject({
    assignment: bare,
    shift: null,
    following: { date: '2027-01-25' },
  });
  expect(
    nextWork(agenda([later, { ...rotating, endAt: '2027-01-24' }], '01-23 09:00'))?.assignment,
  ).toBe(later);
});

test.each([
  ['a last night shift', rotating, '01-23 00:30', 'current'],
  ['a last night shift', rotating, '01-23 05:00', 'ended'],
  [
    'night work with no hours given',
    { ...bare, startAt: at('01-04 22:00') },
    '01-23 00:30',
    'current',
  ],
  ['day work with no hours given', bare, '01-23 00:30', 'ended'],
])('%s, seen after midnight (%#)', (_name, assignment, moment, stage) => {
  expect(assignmentStage(assignment, timeZone, at(moment))).toBe(stage);
});

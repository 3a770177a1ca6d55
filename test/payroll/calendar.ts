// The simulator shares no code with the product, so it has a calendar of its own.

const FIRST_MONDAY = Date.parse('2025-09-01');
const DAYS = Array.from({ length: 800 }, (_, rank) =>
  new Date(FIRST_MONDAY + rank * 86_400_000).toISOString().slice(0, 10),
);
const RANKS = new Map(DAYS.map((day, rank) => [day, rank]));

export const plus = (day: string, days: number) => DAYS[RANKS.get(day)! + days]!;

/** Monday is 0. */
export const weekday = (day: string) => RANKS.get(day)! % 7;
export const monday = (day: string) => plus(day, -weekday(day));
export const sunday = (day: string) => plus(day, 6 - weekday(day));
export const earlier = (a: string, b: string) => (a < b ? a : b);
export const later = (a: string, b: string) => (a > b ? a : b);

export function span(from: string, to: string) {
  const days = [];
  for (let day = from; day <= to; day = plus(day, 1)) days.push(day);
  return days;
}

/** The minutes of 7 h on each weekday. */
export const fullTime = (from: string, to: string) =>
  420 * span(from, to).filter((day) => weekday(day) < 5).length;

export const HOLIDAYS = '01-01 04-06 05-01 05-08 05-14 05-25 07-14 08-15 11-01 11-11 12-25'
  .split(' ')
  .map((day) => `2026-${day}`);

export const minimumWage = (day: string) =>
  day >= '2026-12' ? 1251 : day >= '2026-06' ? 1231 : 1202;

export const rounding = (minutes: number) => Math.ceil((minutes / 60) * 0.6) + 2;

export const sum = <Item>(items: Item[], figure: (item: Item) => number) =>
  items.reduce((total, item) => total + figure(item), 0);
export const minutesOf = (items: { minutes: number }[]) => sum(items, ({ minutes }) => minutes);
export const centsOf = (items: { cents: number }[]) => sum(items, ({ cents }) => cents);

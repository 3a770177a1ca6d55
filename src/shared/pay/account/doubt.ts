import { groupBy } from '../../lists';
import type { Day } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import type { WageLine } from '../../work/wages/lines';
import type { PayRules } from '../../work/wages/rules';
import { rulesWithin, type Engagement } from './engagements';

export const DOUBT_CODES = [
  'holiday_unpaid',
  'holiday_worked',
  'overtime_across',
  'below_minimum_wage',
  'below_guarantee',
  'ended_early',
] as const;

/** Gross that the law probably gives, but on a fact that Jalon lacks. It is never missing. */
export interface Doubt {
  code: (typeof DOUBT_CODES)[number];
  date: Day;
  /** The time that a salary may count for it, though no statement does. */
  minutes: number;
  cents: number;
  unpaidCents: number;
  /** For the allowances that it would earn. */
  rules: PayRules;
}

/** A list of one, or of none if nothing is at stake. */
export function doubtOf(
  engagement: Engagement,
  code: Doubt['code'],
  date: Day,
  stake: { cents: number; minutes?: number; rules?: PayRules },
): Doubt[] {
  const { cents, minutes = 0, rules = engagement.postings[0].terms.rules } = stake;
  if (cents <= 0) return [];
  return [
    { code, date, minutes, cents, unpaidCents: cents, rules: rulesWithin(engagement, rules) },
  ];
}

/** What a day off would have earned: an average day of these lines, overtime aside. */
export function usualMinutesOf(lines: readonly WageLine[], rules: PayRules): number {
  const time = lines.filter(({ minutes }) => minutes > 0);
  const days = groupBy(time, ({ date }) => date).size;
  return days && Math.round(Math.min(minutesOf(time) / days, rules.normalMinutes / 5));
}

/** What a salary may have paid of its doubts: none, one alone, or all those of some codes. The last is all. */
export function mixesOf(doubts: readonly Doubt[]): Doubt[][] {
  let mixes: Doubt[][] = [[]];
  for (const same of groupBy(doubts, ({ code }) => code).values()) {
    mixes = [...mixes, ...mixes.map((mix) => [...mix, ...same])];
  }
  // A low rate is one doubt a day, and no payroll would mend one day alone.
  const alone = doubts.filter(({ code }) => code !== 'below_minimum_wage').map((doubt) => [doubt]);
  return [[], ...alone, ...mixes.slice(1)];
}

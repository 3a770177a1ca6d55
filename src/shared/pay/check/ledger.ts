import { sumOf } from '../../lists';
import {
  dayIn,
  DEFAULT_TIME_ZONE,
  isWithin,
  rangesOverlap,
  type Day,
  type DayRange,
} from '../../time';
import type { Assignment } from '../../work/assignments/assignment';
import {
  minutesOf,
  priceStretches,
  stretchesOf,
  type Stretch,
  type WorkedWeek,
} from '../../work/wages/calculation';
import { payRulesOf, type PayRules } from '../../work/wages/rules';
import type { Allowance } from '../allowances/allowance';
import type { Salary } from '../salaries/salary';
import type { PayFigures } from './figures';

type Placement = Pick<Allowance, 'amountCents' | 'choice' | 'decidedAt'>;

/** An assignment that has hours, from its first worked day to the day that IFM and ICCP fall due. */
export interface Work extends DayRange {
  rules: PayRules;
  stretches: Stretch[];
  allowances: Placement[];
}

export type LedgerSalary = Pick<
  Salary,
  | keyof PayFigures
  | 'id'
  | 'period'
  | 'periodFrom'
  | 'periodTo'
  | 'premiumsCents'
  | 'savingsCents'
  | 'paidOn'
>;

/** Summaries whose periods overlap (one per assignment, or a top-up) can only be judged together. */
export interface PayRun extends DayRange {
  salaries: LedgerSalary[];
}

/** What one worker did and was paid. Runs are in order, and do not overlap. */
export interface Ledger {
  work: Work[];
  runs: PayRun[];
}

export function workOf(
  assignment: Pick<Assignment, 'contractType' | 'payRules' | 'endAt' | 'cancelledAt'>,
  weeks: WorkedWeek[],
  allowances: Placement[],
): Work | null {
  const { endAt, cancelledAt } = assignment;
  const rules = payRulesOf(assignment);
  const stretches = stretchesOf(weeks, rules);
  const from = stretches[0]?.date;
  const lastWorked = stretches.at(-1)?.date;
  if (!from || !lastWorked) return null;
  const cancelledOn = cancelledAt ? dayIn(DEFAULT_TIME_ZONE, cancelledAt) : endAt;
  const end = cancelledOn < endAt ? cancelledOn : endAt;
  return { from, to: lastWorked > end ? lastWorked : end, rules, stretches, allowances };
}

export function payRunsOf(salaries: readonly LedgerSalary[]): PayRun[] {
  const runs: PayRun[] = [];
  const order = (salary: LedgerSalary): string => salary.periodFrom + salary.paidOn + salary.id;
  for (const salary of [...salaries].sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    const run = runs.at(-1);
    if (run && salary.periodFrom <= run.to) {
      run.salaries.push(salary);
      if (salary.periodTo > run.to) run.to = salary.periodTo;
    } else {
      runs.push({ from: salary.periodFrom, to: salary.periodTo, salaries: [salary] });
    }
  }
  return runs;
}

export function totalOf(parts: readonly PayFigures[]): PayFigures {
  return {
    minutes: minutesOf(parts),
    grossCents: sumOf(parts, (part) => part.grossCents),
    ifmCents: sumOf(parts, (part) => part.ifmCents),
    iccpCents: sumOf(parts, (part) => part.iccpCents),
  };
}

/** What the days of a range earn, or the stretches that `pick` makes of them. */
export function earnedIn(
  work: readonly Work[],
  range: DayRange,
  pick = (stretches: Stretch[]): Stretch[] => stretches,
): PayFigures {
  return totalOf(
    work
      .filter((one) => rangesOverlap(one, range))
      .map(({ stretches, rules }) =>
        priceStretches(pick(stretches.filter(({ date }) => isWithin(range, date))), rules),
      ),
  );
}

export function workedDays(work: readonly Work[]): Day[] {
  return [...new Set(work.flatMap(({ stretches }) => stretches.map(({ date }) => date)))].sort();
}

/** The day from which an allowance is owed in cash. Null while it is pending, or once it is saved. */
export function payoutDay({ choice, decidedAt }: Placement): Day | null {
  return choice === 'payout' && decidedAt ? dayIn(DEFAULT_TIME_ZONE, decidedAt) : null;
}

/** The noted days that no statement has. A week that was never sent shows nowhere else. */
export function unstatedDays<Noted extends { date: Day }>(
  work: readonly Work[],
  noted: readonly Noted[],
): Noted[] {
  const isStated = (day: Day): boolean =>
    work.some((one) => isWithin(one, day) && one.stretches.some(({ date }) => date === day));
  return noted.filter(({ date }) => !isStated(date));
}

import { sumOf } from '../../lists';
import { isWithin, latestOf, monthOf, shiftDay, type Day, type DayRange } from '../../time';
import { lastDayOf } from '../../work/assignments/schedule';
import { centsOf, minutesOf } from '../../work/wages/calculation';
import { priceOf, type WageLine } from '../../work/wages/lines';
import type { PayRules } from '../../work/wages/rules';
import type { PayLine } from '../salaries/payLines';
import type { Engagement } from './engagements';
import { rankOfRun } from './runs';

/** The due day of what no salary has to pay. */
export const NEVER: Day = '9999-12-31';

/** The line of a salary that pays each kind. Overtime is two entries: its time, and its uplift. */
const LINE_OF = {
  hours: 'grossCents',
  possibleOvertime: 'grossCents',
  overtime: 'grossCents',
  uplift: 'grossCents',
  holiday: 'grossCents',
  levelling: 'grossCents',
  premium: 'premiumsCents',
  bonus: 'premiumsCents',
  expense: 'expensesCents',
  ifm: 'ifmCents',
  iccp: 'iccpCents',
} as const satisfies Record<string, PayLine>;

/** One dated line of what was earned. */
export interface Entry {
  engagement: Engagement;
  rules: PayRules;
  kind: keyof typeof LINE_OF;
  line: PayLine;
  date: Day;
  /** The first salary whose period reaches this day must pay it. */
  dueOn: Day;
  /** A salary whose period reaches this day may pay it ahead. */
  payableFrom: Day;
  /** The time that it pays. For an allowance, the time that earned it. */
  minutes: number;
  cents: number;
  unpaidCents: number;
  /** Of an allowance, what was paid while its engagement still ran. */
  aheadCents: number;
  /** What payroll's rounding added to `cents`, once it has taken payroll's own figure. */
  oddCents: number | null;
  /** A contract's premium or expense for hours on a public holiday, which may be a day off in the same column. */
  restsOnHoliday: boolean;
  /** Why an allowance does not fall due at its engagement's end. */
  heldBy: 'pending' | 'payout' | 'savings' | 'sequel' | null;
}

type Earned = Pick<Entry, 'kind' | 'date' | 'minutes' | 'cents'>;

/** An entry that falls due on its own day. */
export function entryOf(
  engagement: Engagement,
  rules: PayRules,
  { kind, date, minutes, cents }: Earned,
): Entry {
  return {
    engagement,
    rules,
    kind,
    line: LINE_OF[kind],
    date,
    dueOn: date,
    payableFrom: date,
    minutes,
    cents,
    unpaidCents: cents,
    aheadCents: 0,
    oddCents: null,
    restsOnHoliday: false,
    heldBy: null,
  };
}

/** The wages earned from a day on. */
export function wageEntriesOf(
  engagements: readonly Engagement[],
  runs: readonly DayRange[],
  from: Day,
): Entry[] {
  const entries: Entry[] = [];
  for (const engagement of engagements) {
    const lines = engagement.lines.filter(({ date }) => date >= from);
    for (const line of merge(lines, runs)) entries.push(...entriesOfLine(engagement, line));
  }
  return entries;
}

/** Days of one kind that share a statement, a month and a salary become one line. */
function merge(lines: readonly WageLine[], runs: readonly DayRange[]): WageLine[] {
  const merged: WageLine[] = [];
  let run: DayRange | undefined;
  for (const line of lines) {
    const last = merged.at(-1);
    if (last && goTogether(last, line, run)) {
      last.date = line.date;
      last.minutes += line.minutes;
      last.cents += line.cents;
    } else {
      merged.push({ ...line });
      if (!run || !isWithin(run, line.date)) run = runs[rankOfRun(runs, line.date)];
    }
  }
  return merged;
}

function goTogether(a: WageLine, b: WageLine, run: DayRange | undefined): boolean {
  if (a.week !== b.week || a.kind !== b.kind || a.source !== b.source) return false;
  if (a.hourlyRateCents !== b.hourlyRateCents || a.overtimePercent !== b.overtimePercent)
    return false;
  if (a.mayBeOvertime !== b.mayBeOvertime || restsOnHoliday(a) || restsOnHoliday(b)) return false;
  if (a.date >= b.date || monthOf(a.date) !== monthOf(b.date)) return false;
  return !run || (run.from <= a.date && b.date <= run.to);
}

function entriesOfLine(engagement: Engagement, line: WageLine): Entry[] {
  const { date, minutes, week, source } = line;
  const { rules } = week.terms;
  if (line.overtimePercent > 0) {
    const cents = priceOf(minutes, line.hourlyRateCents);
    return [
      entryOf(engagement, rules, { kind: 'overtime', date, minutes, cents }),
      entryOf(engagement, rules, { kind: 'uplift', date, minutes: 0, cents: line.cents - cents }),
    ];
  }
  const entry = entryOf(engagement, rules, line);
  if (line.mayBeOvertime) entry.kind = 'possibleOvertime';
  entry.restsOnHoliday = restsOnHoliday(line);
  // A statement's sum has a week and no day, so either salary of a cut week may pay it.
  if (source && !('per' in source)) {
    entry.payableFrom = latestOf([week.weekStart, engagement.from]);
    entry.dueOn = statementEnd(engagement, line);
  }
  return [entry];
}

/** A contract with a holiday premium expects work on those days, so its statements are believed. */
function restsOnHoliday({ source, date, week }: WageLine): boolean {
  const { holidays, premiums } = week.terms;
  if (!source || !('per' in source) || !holidays.has(date)) return false;
  return premiums.every(({ per }) => per !== 'holidayHour') && source.per !== 'nightHour';
}

/** A statement stops on Sunday, or with its own assignment: a renewal has another. */
function statementEnd({ postings }: Engagement, { week, date }: WageLine): Day {
  const sunday = shiftDay(week.weekStart, 6);
  const lastDay = lastDayOf(postings.find(({ weeks }) => weeks.includes(week))!);
  if (lastDay < date) return date;
  return lastDay < sunday ? lastDay : sunday;
}

export function onLine(entries: readonly Entry[], line: PayLine): Entry[] {
  return entries.filter((entry) => entry.line === line);
}

export interface Hours {
  minutes: number;
  cents: number;
}

export function hoursOf(entries: readonly Entry[]): Hours {
  const time = onLine(entries, 'grossCents');
  return { minutes: minutesOf(time), cents: centsOf(time) };
}

export function unpaidOf(items: readonly { unpaidCents: number }[]): number {
  return sumOf(items, (item) => item.unpaidCents);
}

/** Sets a sum against debts, in their order, and gives what is left of it. */
export function payOff(debts: readonly { unpaidCents: number }[], cents: number): number {
  let left = cents;
  for (const debt of debts) {
    const part = Math.min(left, debt.unpaidCents);
    debt.unpaidCents -= part;
    left -= part;
  }
  return left;
}

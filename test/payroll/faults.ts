import { centsOf, minutesOf, monday, plus, rounding } from './calendar';
import { provenOf } from './proof';
import { rateOn } from './wages';
import { isAllowance, LINE_OF, type Year } from './year';

const LINES = [
  'grossCents',
  'grossCents',
  'premiumsCents',
  'expensesCents',
  'ifmCents',
  'iccpCents',
];

/** What is taken off one line of the run of that rank. */
export interface Fault {
  rank: number;
  line: string;
  minutes: number;
  cents: number;
}

/**
 * Takes hours, or at least 1 € beyond rounding, off any line of any salary that has that much. Gives
 * the runs up to the one after it falls due.
 */
export function plantShortfall(year: Year) {
  const { random, runs } = year;
  const rank = random.between(0, runs.length - 1);
  const line = random.pick(LINES);
  const { items, summaries } = runs[rank]!;
  const summary = random.pick(summaries);
  const jobs = new Set(items.map(({ job }) => job));
  const around = runs.slice(rank, rank + 2).flatMap((run) => run.items);
  // An allowance inherits a little over a tenth of the rounding of all the hours that earned it.
  const earning = isAllowance(line) ? year.items.filter(({ job }) => jobs.has(job)) : [];
  const tolerance = rounding(Math.max(minutesOf(around), minutesOf(earning) / 8));
  // Payroll counts in quarters of an hour where the statements do.
  const inQuarters = items.every(({ kind, minutes }) => kind === 'level' || minutes % 15 === 0);
  const step = inQuarters ? 15 : random.pick([1, 15]);
  const minutes =
    line === 'grossCents' && random.chance(0.5) ? step * random.between(15 / step, 2100 / step) : 0;
  const cents = minutes
    ? Math.round((minutes * rateOn(items[0]!.job, items[0]!.date)) / 60)
    : tolerance + random.pick([100, random.between(100, 3000), random.between(100, 40_000)]);
  if (cents > summary[line] || minutes > summary.minutes) return plantShortfall(year);

  const fault = { rank, line, minutes, cents };
  const short = { ...summary, [line]: summary[line] - cents, minutes: summary.minutes - minutes };
  const sent = runs.slice(0, dueRank(year, fault) + 2).map((run) => ({
    ...run,
    summaries: run.summaries.map((one) => (one === summary ? short : one)),
  }));
  return { ...fault, tolerance, proven: provenOf(year.jobs, sent, fault), sent };
}

/** The last run that a correct payroll could have left the sum to. */
function dueRank(year: Year, { rank, line }: Fault) {
  const { runs } = year;
  if (!isAllowance(line)) {
    // If the next period cuts a week of the same worth, that sum may be waiting again.
    const both = runs.slice(rank, rank + 2);
    const [sums = [], next = []] = both.map(({ to }) => mayWait(year, to));
    const tolerance = rounding(minutesOf(both.flatMap(({ items }) => items)));
    return sums.some((a) => next.some((b) => Math.abs(a - b) <= tolerance)) ? rank + 1 : rank;
  }
  // While some of an allowance has been paid ahead, it may be that part which is short.
  const paidBy = (last: number) => runs.slice(0, last + 1).flatMap(({ items }) => items);
  const due = runs.findIndex(
    ({ to }, last) =>
      last >= rank &&
      paidBy(last).every(({ kind, dueOn }) => LINE_OF[kind] !== line || dueOn! <= to),
  );
  return due < 0 ? runs.length : due;
}

/** What the week that is cut on that day is worth: its uplift, its overtime, and all its hours. */
function mayWait({ items }: Year, to: string) {
  const cut = items.filter(
    ({ date, job, unproven }) =>
      !unproven && job.to > to && monday(plus(to, 1)) <= date && date <= to,
  );
  return [['uplift'], ['uplift', 'overtime'], ['uplift', 'overtime', 'plain']]
    .map((kinds) => centsOf(cut.filter(({ kind }) => kinds.includes(kind))))
    .filter((cents) => cents > 0);
}

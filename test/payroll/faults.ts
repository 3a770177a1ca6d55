import { centsOf, minutesOf, monday, plus, rounding, sum } from './calendar';
import { mayBeLevel, provenOf, unprovenOn } from './proof';
import { rateOn } from './wages';
import { isAllowance, LINE_OF, type Run, type Year } from './year';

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
  const around = sum(runs.slice(rank, rank + 2), (run) => rounding(minutesOf(run.items)));
  // An allowance inherits a little over a tenth of the rounding of all the hours that earned it.
  const earning = isAllowance(line) ? year.items.filter(({ job }) => jobs.has(job)) : [];
  const tolerance = Math.max(around, rounding(minutesOf(earning) / 8));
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
  const sent = runs.slice(0, dueRank(year, fault) + 2).map((run) => lessBy(run, fault, summary));
  return { ...fault, tolerance, proven: provenBy(year, sent, fault), sent };
}

/**
 * The year with a shortfall that the next one or two salaries repay, with its hours. Null where an
 * instalment cannot be told from rounding, from a level month, or from pay that nothing proves.
 */
export function repayShortfall(year: Year) {
  const { sent, ...fault } = plantShortfall(year);
  const later = year.runs.slice(fault.rank + 1);
  const parts = Math.min(later.length, year.random.between(1, 2));
  const around = year.runs.slice(fault.rank, fault.rank + parts + 1).flatMap(({ items }) => items);
  const isBlurred =
    unprovenOn(fault.line, year.runs.slice(0, fault.rank + parts + 1)).length > 0 ||
    (fault.minutes > 0 && around.some(({ job }) => mayBeLevel(job)));
  if (parts === 0 || isBlurred || fault.cents / parts <= rounding(minutesOf(around))) return null;
  const repaying = later.map((run, rank) => {
    const part = (whole: number) => (rank < parts ? -Math.floor((whole + rank) / parts) : 0);
    return lessBy(run, { ...fault, minutes: part(fault.minutes), cents: part(fault.cents) });
  });
  return { ...fault, parts, sent: [...sent.slice(0, fault.rank + 1), ...repaying] };
}

/** Every hour of the year is paid a few cents too little. */
export function lowerRate(year: Year) {
  const { random, runs } = year;
  const centsAnHour = random.between(5, 50);
  const faults = runs.map(({ summaries }, rank) => ({
    rank,
    line: 'grossCents',
    minutes: 0,
    cents: Math.round((minutesOf(summaries) * centsAnHour) / 60),
  }));
  const sent = runs.map((run, rank) => lessBy(run, faults[rank]!));
  // Beside a year's arrears, any pay that nothing proves may be back pay.
  const hasCover = unprovenOn('grossCents', runs).length > 0;
  return {
    sent,
    cents: centsOf(faults),
    proven: hasCover ? 0 : sum(faults, (fault) => provenBy(year, sent, fault)),
    tolerance: sum(runs, ({ items }) => rounding(minutesOf(items))),
  };
}

function lessBy(run: Run, { line, minutes, cents }: Fault, summary = run.summaries[0]) {
  const short = { ...summary, [line]: summary[line] - cents, minutes: summary.minutes - minutes };
  return { ...run, summaries: run.summaries.map((one) => (one === summary ? short : one)) };
}

/** The year's last salary has none after it, to owe what is not due yet or to show that nothing waited. */
function provenBy(year: Year, sent: Run[], fault: Fault) {
  if (isAllowance(fault.line) && dueRank(year, fault) === year.runs.length) return 0;
  const waiting = sent[fault.rank + 1] ? [] : mayWait(year, fault.line, sent[fault.rank]!.to);
  return Math.max(0, provenOf(year.jobs, sent, fault) - Math.max(0, ...waiting));
}

/** The last run that a correct payroll could have left the sum to. */
function dueRank(year: Year, { rank, line, cents }: Fault) {
  const { runs } = year;
  if (!isAllowance(line)) {
    // A shortfall of just what may wait is the next salary's to pay. And if the next period cuts a
    // week of the same worth, that sum may be waiting again.
    const both = runs.slice(rank, rank + 2);
    const [sums = [], next = []] = both.map(({ to }) => mayWait(year, line, to));
    const tolerance = rounding(minutesOf(both.flatMap(({ items }) => items)));
    const alike = [...[0, ...sums].map((waited) => waited + cents), ...next];
    const mayHaveWaited = sums.some((a) => alike.some((b) => Math.abs(a - b) <= tolerance));
    return mayHaveWaited ? rank + 1 : rank;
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

/** What the week that is cut on that day has on a line: its uplift, its overtime, its sums, and all. */
function mayWait({ items }: Year, line: string, to: string) {
  const cut = items.filter(
    ({ kind, date, job, unproven }) =>
      LINE_OF[kind] === line &&
      !unproven &&
      job.to > to &&
      monday(plus(to, 1)) <= date &&
      date <= to,
  );
  const ofKinds = (...kinds: string[]) => cut.filter(({ kind }) => kinds.includes(kind));
  return [ofKinds('uplift'), ofKinds('uplift', 'overtime'), cut.filter(({ dueOn }) => dueOn), cut]
    .map(centsOf)
    .filter((cents) => cents > 0);
}

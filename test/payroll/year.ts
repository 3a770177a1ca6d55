import { createRandom, type Random } from '../../dev/random';
import { earlier, later, monday, plus, span, sum, weekday } from './calendar';
import { drawCareer, papersOf, type Job } from './career';
import { wagesOf, type Habits, type Item } from './wages';

export const LINE_OF: Record<string, string> = {
  ...Object.fromEntries(
    ['plain', 'overtime', 'uplift', 'doubled', 'level'].map((kind) => [kind, 'grossCents']),
  ),
  premium: 'premiumsCents',
  bonus: 'premiumsCents',
  expense: 'expensesCents',
  ifm: 'ifmCents',
  iccp: 'iccpCents',
  saved: 'savingsCents',
};

export const isAllowance = (line: string) => ['ifmCents', 'iccpCents'].includes(line);

/**
 * A year of correct pay, written from the rules of docs/pay.md and sharing no code with the product.
 * It works in fractions of a cent, and rounds each line of a salary once.
 */
export function simulateYear(seed: number) {
  const random = createRandom(seed);
  const habits = drawHabits(random);
  const jobs = drawCareer(random);
  const items: Item[] = [];
  const assignments = jobs.flatMap((job) => {
    const wages = wagesOf(job, habits);
    const allowances = allowancesOf(job, wages, habits);
    const offer =
      habits.allowances === 'atTheEnd' && job.namesRenewals
        ? offerIfm(random, job, allowances, habits)
        : [];
    items.push(...wages, ...allowances);
    return papersOf(job).map((paper, index) => ({
      ...paper,
      allowances: index === job.pieces.length - 1 ? offer : [],
    }));
  });

  const runs = periodsOf(habits).flatMap(({ from, to }) => {
    const paid = items.filter(({ on }) => from <= on && on <= to);
    const groups = habits.summaryPerJob
      ? jobs.map((job) => paid.filter((item) => item.job === job))
      : [paid];
    const summaries = groups
      .filter((group) => group.length > 0)
      .map((group) => summaryOf(from, to, group));
    return summaries.length > 0 ? { from, to, items: paid, summaries } : [];
  });
  return { random, habits, jobs, items, assignments, runs };
}
export type Year = ReturnType<typeof simulateYear>;
export type Run = Year['runs'][number];

function drawHabits({ pick, chance }: Random): Habits {
  const periods = pick([
    'months',
    'months',
    'months',
    'months',
    'toThe20th',
    'wholeWeeks',
    'weeks',
  ] as const);
  const cutWeek = pick(['byDay', 'byDay', 'upliftWaits', 'overtimeWaits', 'weekWaits'] as const);
  return {
    periods,
    cutWeek,
    allowances: pick(['atTheEnd', 'atTheEnd', 'eachContract', 'monthly'] as const),
    roundsRates: chance(0.5),
    level: periods === 'months' && cutWeek !== 'weekWaits' && chance(0.5),
    deductsAbsences: chance(0.5),
    thorough: chance(0.4),
    listsSavings: chance(0.5),
    summaryPerJob: chance(0.15),
  };
}

function allowancesOf(job: Job, wages: Item[], { allowances }: Habits): Item[] {
  if (!['INTERIM', 'CDD'].includes(job.contractType)) return [];
  return wages
    .filter(({ kind }) => kind !== 'expense')
    .flatMap((wage) => {
      const piece = job.pieces.find(({ to }) => wage.date <= to)!;
      const standsAlone = !job.namesRenewals && allowances !== 'atTheEnd';
      const end = standsAlone ? earlier(piece.to, job.to) : job.to;
      const mayForfeit = ['worker', 'hired'].includes(job.endedBy!);
      const ifm = mayForfeit && end === job.to ? 0 : wage.cents / 10;
      const on = allowances === 'monthly' ? wage.on : later(end, wage.on);
      const item = { ...wage, on, dueOn: job.to, minutes: 0 };
      // If the next contract was a renewal, this one's IFM went with it.
      const onIfm = { ...item, unproven: wage.unproven || mayForfeit };
      return [
        { ...onIfm, kind: 'ifm', cents: ifm },
        { ...onIfm, kind: 'iccp', cents: ifm / 10 },
        { ...item, kind: 'iccp', cents: wage.kind === 'bonus' ? 0 : wage.cents / 10 },
      ];
    });
}

/** Puts a job's IFM to the worker, and changes its items to suit the answer. */
function offerIfm(random: Random, job: Job, items: Item[], { listsSavings }: Habits) {
  const ifm = items.filter(({ kind }) => kind === 'ifm');
  const amountCents = Math.round(sum(ifm, ({ cents }) => cents));
  if (amountCents === 0 || random.chance(0.6)) return [];
  const choice = random.pick(['pending', 'payout', 'savings']);
  const decidedOn = plus(job.to, random.between(0, 25));
  const on = random.pick([job.to, decidedOn]);
  for (const item of ifm) {
    if (choice === 'savings') items.push({ ...item, kind: 'saved', on });
    item.on = choice === 'payout' || (choice === 'savings' && listsSavings) ? on : 'never';
    // What was saved in the app is already the worker's, whether or not the IFM line lists it.
    if (choice === 'savings') item.unproven = true;
    else item.dueOn = decidedOn;
  }
  return [
    { amountCents, choice, decidedAt: choice === 'pending' ? null : `${decidedOn}T10:00:00.000Z` },
  ];
}

const DAYS = span('2025-12-21', '2027-03-01');

function periodsOf({ periods }: Habits) {
  const firsts = DAYS.filter((day) => day.endsWith('-01'));
  const starts = {
    months: firsts,
    toThe20th: DAYS.filter((day) => day.endsWith('-21')),
    wholeWeeks: firsts.map(monday),
    weeks: DAYS.filter((day) => weekday(day) === 0),
  }[periods];
  return starts.slice(1).map((next, index) => ({ from: starts[index]!, to: plus(next, -1) }));
}

function summaryOf(periodFrom: string, periodTo: string, items: Item[]) {
  const lines = [...new Set(Object.values(LINE_OF))].map((line) => [
    line,
    Math.round(sum(items, ({ kind, cents }) => (LINE_OF[kind] === line ? cents : 0))),
  ]);
  return {
    period: plus(periodTo, -3).slice(0, 7),
    periodFrom,
    periodTo,
    paidOn: plus(periodTo, 12),
    minutes: sum(items, ({ minutes }) => minutes),
    netCents: 0,
    ...Object.fromEntries(lines),
  };
}

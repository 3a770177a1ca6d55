import { groupBy, sumOf } from '../../lists';
import { agencyDay, latestOf, shiftDay, type Day } from '../../time';
import { allowancesOn, centsOf, minutesOf } from '../../work/wages/calculation';
import { percentOf } from '../../work/wages/lines';
import { rulesWithin, type Engagement } from './engagements';
import { entryOf, NEVER, onLine, type Entry } from './entries';
import type { AllowanceChoice } from './records';
import { allowanceRoundingCents } from './rounding';
import { rankOfRun, type PayRun } from './runs';

/** When an engagement's allowances are due at the latest, and the engagement that ends then. */
interface Closing {
  day: Day;
  last: Engagement;
}

/** The IFM and ICCP that wages earn, salary by salary. They fall due with an engagement's last. */
export function allowanceEntriesOf(
  engagements: readonly Engagement[],
  wages: readonly Entry[],
  runs: readonly PayRun[],
): Entry[] {
  const gross = groupBy(
    wages.filter(({ kind }) => kind !== 'expense'),
    ({ engagement }) => engagement,
  );
  const closings = new Map<Engagement | null, Closing>();
  const entries: Entry[] = [];
  // Latest first, so that an engagement finds the closing of its sequel.
  for (const engagement of [...engagements].reverse()) {
    const own = gross.get(engagement) ?? [];
    const closing = closings.get(engagement.sequel) ?? {
      day: latestOf([engagement.to, ...own.map(({ dueOn }) => dueOn)]),
      last: engagement,
    };
    closings.set(engagement, closing);
    entries.push(...fallingDue(engagement, accrued(engagement, own, runs), closing, runs));
  }
  return entries.filter(({ cents }) => cents > 0).sort((a, b) => (a.date < b.date ? -1 : 1));
}

function fallingDue(
  engagement: Engagement,
  entries: Entry[],
  { day, last }: Closing,
  runs: readonly PayRun[],
): Entry[] {
  for (const entry of entries) {
    entry.payableFrom = engagement.from;
    entry.dueOn = entry.kind === 'ifm' && last.forfeitsIfm ? NEVER : day;
    if (last !== engagement) entry.heldBy = 'sequel';
  }
  // Where the IFM may be forfeit, so may the paid leave that it earns.
  const leave = groupBy(onLine(entries, 'iccpCents'), ({ date }) => date);
  const undue = entries
    .filter(({ dueOn }) => dueOn === NEVER)
    .flatMap(({ date, cents, rules }) =>
      carve(leave.get(date)!, percentOf(cents, rules.iccpPercent)),
    )
    .map((entry) => ({ ...entry, dueOn: NEVER }));
  const offered = engagement.postings.flatMap(({ allowances }) => allowances);
  return [
    ...entries,
    ...undue,
    ...offered.flatMap((allowance) => setApart(entries, allowance, runs)),
  ];
}

/** It is the running total that is rounded, so the entries add up to the allowances of the whole. */
function accrued(
  engagement: Engagement,
  wages: readonly Entry[],
  runs: readonly PayRun[],
): Entry[] {
  const entries: Entry[] = [];
  const totals = new Map<string, { gross: number; bonus: number }>();
  for (const [ownRules, underRules] of groupBy(wages, ({ rules }) => rules)) {
    const rules = rulesWithin(engagement, ownRules);
    const percents = `${rules.ifmPercent} ${rules.iccpPercent}`;
    const total = totals.get(percents) ?? { gross: 0, bonus: 0 };
    totals.set(percents, total);
    for (const part of groupBy(underRules, ({ dueOn }) => rankOfRun(runs, dueOn)).values()) {
      const before = allowancesOn(total.gross, rules, total.bonus);
      total.gross += earnedBy(part);
      total.bonus += earnedBy(part.filter(({ kind }) => kind === 'bonus'));
      const after = allowancesOn(total.gross, rules, total.bonus);
      const date = latestOf(part.map(({ dueOn }) => dueOn));
      for (const kind of ['ifm', 'iccp'] as const) {
        const cents = after[`${kind}Cents`] - before[`${kind}Cents`];
        entries.push(entryOf(engagement, rules, { kind, date, minutes: minutesOf(part), cents }));
      }
    }
  }
  return entries;
}

/** A salary's odd cents all go to its last entry, whichever engagement they came from. */
function earnedBy(wages: readonly Entry[]): number {
  return sumOf(wages, ({ cents, oddCents }) => cents - (oddCents ?? 0));
}

/** Takes out of the entries what was offered to the worker: the IFM, and the ICCP if it covers both. */
function setApart(
  entries: readonly Entry[],
  allowance: AllowanceChoice,
  runs: readonly PayRun[],
): Entry[] {
  const coversBoth =
    allowance.amountCents + allowanceRoundingCents(minutesOf(entries)) >= centsOf(entries);
  const dueOn = payoutDay(allowance, runs);
  return carve(coversBoth ? entries : onLine(entries, 'ifmCents'), allowance.amountCents).map(
    (entry) => ({ ...entry, heldBy: allowance.choice, dueOn: latestOf([entry.dueOn, dueOn]) }),
  );
}

/** Takes up to a sum out of entries, and gives it as entries of its own. */
function carve(entries: readonly Entry[], sum: number): Entry[] {
  let left = sum;
  return entries.flatMap((entry) => {
    const cents = Math.min(left, entry.cents);
    if (cents <= 0) return [];
    left -= cents;
    entry.cents -= cents;
    entry.unpaidCents -= cents;
    return { ...entry, cents, unpaidCents: cents };
  });
}

/** A payout is due with the first salary that reaches the day of the choice and is paid after it. */
function payoutDay({ choice, decidedAt }: AllowanceChoice, runs: readonly PayRun[]): Day {
  if (choice !== 'payout' || !decidedAt) return NEVER;
  const day = agencyDay(decidedAt);
  const run = runs[rankOfRun(runs, day)];
  return run && run.latest.paidOn <= day ? shiftDay(run.to, 1) : day;
}

import { sumOf } from '../../lists';
import { isWithin, monthOf, monthRange, shiftDay, shiftMonth } from '../../time';
import { ALLOWANCE_LINES, EXTRA_LINES } from '../salaries/payLines';
import { allowanceEntriesOf } from './allowanceEntries';
import { engagementsOf, workingDayAfter, type Engagement } from './engagements';
import { payOff, unpaidOf, wageEntriesOf, type Entry } from './entries';
import { doubtsOf } from './legalDoubts';
import type { PayRecords } from './records';
import { payRunsOf } from './runs';
import { allowancesPaid } from './savings';
import { schedule, type ScheduledRun } from './schedule';
import { settleAllowance } from './settleAllowances';
import { doubtHolidayExtras, recallSums, settleExtras } from './settleExtras';
import { settleHours } from './settleHours';
import { emptySettlement, post, type Settlement } from './settlement';

/**
 * One worker's running account: what they earned, and each salary set against it. The check, the
 * next pay and the declaration only read it. It is never stored, so it follows every correction.
 */
export interface Account {
  engagements: Engagement[];
  entries: Entry[];
  settlements: Settlement[];
}

export function accountOf(records: PayRecords): Account {
  const { postings, salaries, minimumWages, since, today } = records;
  const allRuns = payRunsOf(salaries);
  // A run that began before the records do cannot be judged, and takes its days with it.
  const runs = allRuns.filter(({ from }) => !since || from >= since);
  const cut = allRuns[allRuns.length - runs.length - 1];
  const opensOn = cut ? shiftDay(cut.to, 1) : (since ?? '');

  const engagements = engagementsOf(postings);
  const earned = wageEntriesOf(engagements, runs, opensOn);
  const paidTo = runs.at(-1)?.to ?? '';
  const doubts = doubtsOf(engagements, minimumWages, paidTo).filter(({ date }) => date >= opensOn);
  // Payroll pays a month by the end of the next. Later work, though, has a salary still to come.
  const lapsedBefore = earned.some(({ date }) => date > paidTo)
    ? paidTo
    : monthRange(shiftMonth(monthOf(today), -1)).from;
  const scheduled = schedule(runs, {
    engagements,
    entries: earned,
    doubts,
    minimumWages,
    lapsedBefore,
  });

  // A levelling can be negative, so it comes first: it frees money for the entries after it.
  const wages = [...scheduled.flatMap(({ levelling }) => levelling ?? []), ...earned];
  const settlements = scheduled.map(emptySettlement);
  // Wages come first: a sum's allowances accrue with the salary that paid it.
  settleWages(settlements, wages);

  const allowances = allowanceEntriesOf(engagements, wages, runs);
  // What no salary came to pay is what the last one lacks: a payout, or the allowances of an
  // engagement that had only days off left.
  for (const entry of allowances.filter(({ dueOn }) => paidTo < dueOn && dueOn < lapsedBefore)) {
    const { holidays } = entry.engagement.postings[0].terms;
    if (entry.heldBy === 'payout' || (paidTo && entry.dueOn < workingDayAfter(paidTo, 1, holidays)))
      entry.dueOn = paidTo;
  }
  settleAllowances(settlements, allowances, engagements);
  return { engagements, entries: [...wages, ...allowances], settlements };
}

function settleWages(settlements: readonly Settlement[], wages: readonly Entry[]): void {
  post(settlements, wages);
  const earlier: Settlement[] = [];
  for (const [rank, settlement] of settlements.entries()) {
    settleHours(settlement, earlier);
    const next = settlements[rank + 1];
    for (const line of EXTRA_LINES) {
      if (next) recallSums(settlement, next, line);
      doubtHolidayExtras(settlement, line);
      settleExtras(settlement, earlier, line);
    }
    earlier.push(settlement);
  }
}

function settleAllowances(
  settlements: readonly Settlement[],
  allowances: readonly Entry[],
  engagements: readonly Engagement[],
): void {
  post(settlements, allowances);
  const earlier: Settlement[] = [];
  let reportedCents = 0;
  for (const [rank, settlement] of settlements.entries()) {
    const { run, payable } = settlement;
    // What the worker saved in the app is already theirs: a summary only reports it, sooner or later.
    const savedCents = sumOf(run.salaries, (salary) => salary.savingsCents);
    const reported =
      savedCents && Math.min(savedCents, savedInApp(engagements, run) - reportedCents);
    reportedCents += reported;
    const saved = payable.filter(({ heldBy }) => heldBy === 'savings');
    const unreported = Math.max(0, unpaidOf(saved) - reported);
    const paid = allowancesPaid(settlement, earlier, savedCents - reported);
    const later = settlements.slice(rank + 1);
    for (const line of ALLOWANCE_LINES)
      settleAllowance(settlement, { earlier, later }, line, paid[line]);
    settlement.setAsideCents = unpaidOf(
      payable.filter(
        ({ heldBy, engagement }) => heldBy && heldBy !== 'sequel' && isWithin(run, engagement.to),
      ),
    );
    // What the summary listed as an allowance too has just been counted.
    payOff(saved, Math.max(0, unpaidOf(saved) - unreported));
    earlier.push(settlement);
  }
}

function savedInApp(engagements: readonly Engagement[], { to }: ScheduledRun): number {
  const postings = engagements.filter(({ from }) => from <= to).flatMap((one) => one.postings);
  return sumOf(
    postings.flatMap(({ allowances }) => allowances),
    ({ choice, amountCents }) => (choice === 'savings' ? amountCents : 0),
  );
}

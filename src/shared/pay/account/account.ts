import { sumOf } from '../../lists';
import { isWithin, monthOf, monthRange, shiftDay, shiftMonth } from '../../time';
import { allowanceEntriesOf } from './allowanceEntries';
import { engagementsOf, type Engagement } from './engagements';
import { payOff, unpaidOf, wageEntriesOf, type Entry } from './entries';
import { doubtsOf } from './legalDoubts';
import type { PayRecords } from './records';
import { payRunsOf, rankOfRun } from './runs';
import { allowancesPaid } from './savings';
import { schedule, type ScheduledRun } from './schedule';
import { recallLeave, settleAllowance } from './settleAllowances';
import { EXTRA_LINES, recallSums, settleExtras } from './settleExtras';
import { settleHours } from './settleHours';
import { emptySettlement, type Settlement } from './settlement';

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
  const scheduled = schedule(runs, { engagements, entries: earned, doubts, lapsedBefore });

  // A levelling can be negative, so it comes first: it frees money for the entries after it.
  const wages = [...scheduled.flatMap(({ levelling }) => levelling ?? []), ...earned];
  const entries = [...wages, ...allowanceEntriesOf(engagements, wages, runs)];
  // A payout that no salary came to pay is what the last one lacks.
  for (const entry of entries) {
    if (entry.heldBy === 'payout' && entry.dueOn > paidTo && entry.dueOn < lapsedBefore)
      entry.dueOn = paidTo;
  }
  return { engagements, entries, settlements: settle(scheduled, entries, engagements) };
}

function settle(
  runs: readonly ScheduledRun[],
  entries: readonly Entry[],
  engagements: readonly Engagement[],
): Settlement[] {
  const settlements = runs.map(emptySettlement);
  for (const entry of entries) {
    const rank = rankOfRun(runs, entry.dueOn);
    settlements[rank]?.due.push(entry);
    if (entry.payableFrom === entry.dueOn) continue;
    for (const { payable } of settlements.slice(rankOfRun(runs, entry.payableFrom), rank))
      payable.push(entry);
  }

  const earlier: Settlement[] = [];
  let reportedCents = 0;
  for (const [rank, settlement] of settlements.entries()) {
    const { run, payable } = settlement;
    settleHours(settlement, earlier);
    const next = settlements[rank + 1];
    for (const line of EXTRA_LINES) {
      if (next) recallSums(settlement, next, line);
      settleExtras(settlement, earlier, line);
    }

    // What the worker saved in the app is already theirs: a summary only reports it, sooner or later.
    const savedCents = sumOf(run.salaries, (salary) => salary.savingsCents);
    const reported =
      savedCents && Math.min(savedCents, savedInApp(engagements, run) - reportedCents);
    reportedCents += reported;
    const saved = payable.filter(({ heldBy }) => heldBy === 'savings');
    const unreported = Math.max(0, unpaidOf(saved) - reported);
    const paid = allowancesPaid(settlement, earlier, savedCents - reported);
    settleAllowance(settlement, earlier, 'ifmCents', paid.ifmCents);
    recallLeave(settlement, settlements.slice(rank + 1));
    settleAllowance(settlement, earlier, 'iccpCents', paid.iccpCents);
    settlement.setAsideCents = unpaidOf(
      payable.filter(
        ({ heldBy, engagement }) => heldBy && heldBy !== 'sequel' && isWithin(run, engagement.to),
      ),
    );
    // What the summary listed as an allowance too has just been counted.
    payOff(saved, Math.max(0, unpaidOf(saved) - unreported));
    earlier.push(settlement);
  }
  return settlements;
}

function savedInApp(engagements: readonly Engagement[], { to }: ScheduledRun): number {
  const postings = engagements.filter(({ from }) => from <= to).flatMap((one) => one.postings);
  return sumOf(
    postings.flatMap(({ allowances }) => allowances),
    ({ choice, amountCents }) => (choice === 'savings' ? amountCents : 0),
  );
}

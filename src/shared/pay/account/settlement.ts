import { figuresBy, type PayFigures, type PayLine } from '../salaries/payLines';
import { onLine, payOff, unpaidOf, type Entry } from './entries';
import { isNear, roundTo } from './rounding';
import { rankOfRun } from './runs';
import type { ScheduledRun } from './schedule';

/** What one run was set against. What is missing is whatever of `due` is still unpaid. */
export interface Settlement {
  run: ScheduledRun;
  due: Entry[];
  /** Not due yet, though the run may pay it. */
  payable: Entry[];
  expected: PayFigures;
  /** Paid, and matching no entry. */
  spare: PayFigures;
  /** Allowances paid for engagements that were still running. */
  ahead: PayFigures;
  /** The lines on which that was just the share earned so far: payroll pays them month by month. */
  paidShares: Set<PayLine>;
  /** Premiums set against a cut week's sums without matching them, which may as well have no terms. */
  partSumsCents: number;
  /** On each line that the run left short, what rounding may account for. */
  shortLines: Map<PayLine, number>;
  missingMinutes: number;
  /** Paid towards what earlier runs left short. */
  backPayCents: number;
  /** Hours that the previous run had already paid. */
  prepaidCents: number;
  /** Too much paid for hours, which the next run may take back. */
  creditCents: number;
  /** Allowances of engagements that end with the run, which it left to the worker's choice. */
  setAsideCents: number;
}

export function emptySettlement(run: ScheduledRun): Settlement {
  const none = (): PayFigures => figuresBy(() => 0);
  return {
    run,
    due: [],
    payable: [],
    expected: none(),
    spare: none(),
    ahead: none(),
    paidShares: new Set(),
    partSumsCents: 0,
    shortLines: new Map(),
    missingMinutes: 0,
    backPayCents: 0,
    prepaidCents: 0,
    creditCents: 0,
    setAsideCents: 0,
  };
}

/** Gives each entry to the run that must pay it, and to those before it that may. */
export function post(settlements: readonly Settlement[], entries: readonly Entry[]): void {
  const runs = settlements.map(({ run }) => run);
  for (const entry of entries) {
    const rank = rankOfRun(runs, entry.dueOn);
    settlements[rank]?.due.push(entry);
    if (entry.payableFrom === entry.dueOn) continue;
    for (const { payable } of settlements.slice(rankOfRun(runs, entry.payableFrom), rank))
      payable.push(entry);
  }
}

/** Pays what falls due on one line, and gives what is left over beyond rounding. */
export function payDue(
  settlement: Settlement,
  line: PayLine,
  cents: number,
  tolerance: number,
): number {
  const due = onLine(settlement.due, line);
  const owed = unpaidOf(due);
  settlement.expected[line] += owed;
  if (isNear(cents, owed, tolerance)) {
    settlement.spare[line] += roundTo(due, cents);
    return payOff(due, unpaidOf(due));
  }
  if (cents < owed) settlement.shortLines.set(line, tolerance);
  return payOff(due, cents);
}

/** Pays entries that are not due yet, and gives what is left over. */
export function payAhead(settlement: Settlement, entries: readonly Entry[], cents: number): number {
  const left = payOff(entries, cents);
  if (entries[0]) settlement.expected[entries[0].line] += cents - left;
  return left;
}

export function arrearsOf(earlier: readonly Settlement[], line: PayLine): number {
  return unpaidOf(
    earlier
      .filter(({ shortLines }) => shortLines.has(line))
      .flatMap(({ due }) => onLine(due, line)),
  );
}

/** Pays what earlier runs left short, oldest first, and gives what is left over. */
export function payArrears(
  settlement: Settlement,
  earlier: readonly Settlement[],
  line: PayLine,
  cents: number,
  tolerance: number,
): number {
  const debts = earlier
    .filter(({ shortLines }) => shortLines.has(line))
    .map(({ due, shortLines }) => ({
      entries: onLine(due, line),
      rounding: tolerance + shortLines.get(line)!,
    }))
    .filter(({ entries }) => unpaidOf(entries) > 0);
  // A sum that is just what one salary lacked, and not what all did, is meant for that one.
  const fromAll = Math.abs(cents - arrearsOf(earlier, line));
  const meant = debts.find(({ entries, rounding }) =>
    isNear(unpaidOf(entries), cents, Math.min(rounding, fromAll)),
  );

  const inOrder = meant ? [meant] : debts;
  let left = cents;
  for (const [rank, { entries, rounding }] of inOrder.entries()) {
    const owed = unpaidOf(entries);
    const isLast = left <= owed || rank === inOrder.length - 1;
    if (left > 0 && isLast && isNear(left, owed, rounding)) roundTo(entries, left);
    left = payOff(entries, left);
  }
  settlement.backPayCents += cents - left;
  return left;
}

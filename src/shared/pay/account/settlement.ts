import { figuresBy, type PayFigures, type PayLine } from '../salaries/payLines';
import { onLine, payOff, unpaidOf, type Entry } from './entries';
import { isNear, roundTo } from './rounding';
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
    shortLines: new Map(),
    missingMinutes: 0,
    backPayCents: 0,
    prepaidCents: 0,
    creditCents: 0,
    setAsideCents: 0,
  };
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
    }));
  // A sum that is just what one salary lacked is meant for that one.
  const meant = debts.filter(({ entries, rounding }) => isNear(unpaidOf(entries), cents, rounding));

  let left = cents;
  for (const { entries, rounding } of [...meant, ...debts]) {
    const owed = unpaidOf(entries);
    if (left === 0 || owed === 0) continue;
    if (isNear(left, owed, rounding)) roundTo(entries, left);
    left = payOff(entries, left);
  }
  settlement.backPayCents += cents - left;
  return left;
}

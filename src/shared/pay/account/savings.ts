import { sumOf } from '../../lists';
import { ALLOWANCE_LINES, type AllowanceLine } from '../salaries/payLines';
import { accruedOn, marginOn, toleranceOn } from './allowanceClaims';
import { onLine, unpaidOf } from './entries';
import { isNear } from './rounding';
import { arrearsOf, type Settlement } from './settlement';

/**
 * What a run pays of each allowance, in cash or by moving `savedCents` to savings. Some payslips
 * list an allowance and then move that same money, which must not count twice.
 */
export function allowancesPaid(
  settlement: Settlement,
  earlier: readonly Settlement[],
  savedCents: number,
): Record<AllowanceLine, number> {
  const { ifmCents, iccpCents } = settlement.run.paid;
  const paid = { ifmCents, iccpCents };
  if (savedCents === 0 || isListedToo(settlement, earlier, savedCents)) return paid;

  const due = (line: AllowanceLine): number => unpaidOf(onLine(settlement.due, line));
  const earned = (line: AllowanceLine): number =>
    due(line) + arrearsOf(earlier, line) + unpaidOf(accruedOn(settlement, line));
  let left = savedCents;
  for (const owed of [due, earned]) {
    for (const line of ALLOWANCE_LINES) {
      const part = Math.min(left, Math.max(0, owed(line) - paid[line]));
      paid[line] += part;
      left -= part;
    }
  }
  return { ...paid, ifmCents: paid.ifmCents + left };
}

function isListedToo(
  settlement: Settlement,
  earlier: readonly Settlement[],
  savedCents: number,
): boolean {
  const { paid } = settlement.run;
  const gap = (line: AllowanceLine): number => unpaidOf(onLine(settlement.due, line)) - paid[line];
  const tolerance = sumOf(ALLOWANCE_LINES, (line) => toleranceOn(settlement, line));
  const unpaid = sumOf(ALLOWANCE_LINES, gap);
  const accrued = sumOf(ALLOWANCE_LINES, (line) => unpaidOf(accruedOn(settlement, line)));
  if ([unpaid, unpaid + accrued].some((cents) => isNear(cents, savedCents, tolerance)))
    return false;
  if (savedCents > paid.ifmCents)
    return [paid.iccpCents, paid.ifmCents + paid.iccpCents].includes(savedCents);
  return gap('ifmCents') + marginOn(settlement, earlier, 'ifmCents') + tolerance < savedCents;
}

import { groupBy } from '../../lists';
import type { AllowanceLine } from '../salaries/payLines';
import { accruedOn, marginOn, onSumsPaidAhead, toleranceOn } from './allowanceClaims';
import { NEVER, onLine, unpaidOf, type Entry } from './entries';
import { isNear, roundTo } from './rounding';
import { arrearsOf, payAhead, payArrears, payDue, type Settlement } from './settlement';

/** What an allowance that is paid beyond its due may be for. */
interface Claims {
  line: AllowanceLine;
  /** The share so far of engagements that still run. */
  share: number;
  /** At most, the allowance on pay that was not checked. */
  margin: number;
  arrears: number;
  tolerance: number;
}

/** An allowance goes to what is due, then to what the rest looks meant for, then on account. */
export function settleAllowance(
  settlement: Settlement,
  earlier: readonly Settlement[],
  line: AllowanceLine,
  cents: number,
): void {
  const tolerance = toleranceOn(settlement, line);
  const surplus = payDue(settlement, line, cents, tolerance);
  if (surplus === 0) return;

  const claims = {
    line,
    tolerance,
    share: unpaidOf(accruedOn(settlement, line)),
    margin: marginOn(settlement, earlier, line),
    arrears: arrearsOf(earlier, line),
  };
  const pay = isMonthlyShare(settlement, claims, surplus) ? payShare : payLate;
  const payable = soonestFirst(onLine(settlement.payable, line));
  const onAccount = payable.filter(({ heldBy }) => heldBy !== 'pending' && heldBy !== 'savings');
  const left = payEarly(settlement, onAccount, pay(settlement, earlier, claims, surplus));
  settlement.spare[line] += payEarly(settlement, payable, left);
}

function isMonthlyShare(settlement: Settlement, claims: Claims, cents: number): boolean {
  const { line, share, margin, tolerance } = claims;
  if (share === 0 || isBackPay(claims, cents)) return false;
  if (isNear(cents, share, tolerance)) return true;
  const most = share + margin + onSumsPaidAhead(settlement, line) + tolerance;
  return cents > share && cents <= most && !isNear(cents, margin, tolerance);
}

/** A sum is taken for back pay if it is about the arrears, and nothing else is nearer. */
function isBackPay({ arrears, share, margin, tolerance }: Claims, cents: number): boolean {
  const others = [share, margin].map((sum) => Math.abs(cents - sum));
  return arrears > 0 && isNear(cents, arrears, Math.min(2 * tolerance, ...others));
}

/** Pays the month's share, and whatever is exactly on top of it. Gives what is left. */
function payShare(
  settlement: Settlement,
  earlier: readonly Settlement[],
  claims: Claims,
  cents: number,
): number {
  const { line, share, margin, tolerance } = claims;
  const accrued = accruedOn(settlement, line);
  if (isNear(cents, share, tolerance)) roundTo(accrued, cents);
  const left = payEarly(settlement, accrued, cents);
  if (isBackPay(claims, left)) return payArrears(settlement, earlier, line, left, tolerance);
  const unchecked = isNear(left, margin, tolerance) ? left : 0;
  settlement.spare[line] += unchecked;
  return left - unchecked;
}

/** Pays allowances that were held, the one on pay that was not checked, then arrears. Gives what is left. */
function payLate(
  settlement: Settlement,
  earlier: readonly Settlement[],
  claims: Claims,
  cents: number,
): number {
  const { line, share, margin, arrears, tolerance } = claims;
  const left = isBackPay(claims, cents) ? cents : payHeld(settlement, claims, cents);
  const closes = left < cents || onLine(settlement.due, line).length > 0;
  // From a payroll that pays month by month, it may as well be a share that falls short.
  const mayBeShare =
    left < share &&
    !isNear(left, margin, tolerance) &&
    earlier.some(({ ahead }) => ahead[line] > 0);
  const isUnchecked =
    closes && !mayBeShare && !isBackPay(claims, left) && left <= margin + arrears + tolerance;
  const unchecked = isUnchecked ? Math.min(left, margin) : 0;
  settlement.spare[line] += unchecked;
  return payArrears(settlement, earlier, line, left - unchecked, tolerance);
}

/** An IFM that might have been forfeit, and was paid, earns its ICCP: that is due with the rest. */
export function recallLeave(settlement: Settlement, later: readonly Settlement[]): void {
  const { due, payable, run } = settlement;
  const inDoubt = payable.filter(({ heldBy, dueOn }) => heldBy === 'sequel' && dueOn === NEVER);
  for (const [engagement, entries] of groupBy(inDoubt, (entry) => entry.engagement)) {
    const closes = onLine(due, 'iccpCents').some((entry) => entry.engagement === engagement);
    if (!closes || unpaidOf(onLine(entries, 'ifmCents')) > 0) continue;
    const leave = onLine(entries, 'iccpCents');
    for (const entry of leave) entry.dueOn = run.to;
    due.push(...leave);
    for (const one of [settlement, ...later])
      one.payable = one.payable.filter((entry) => !leave.includes(entry));
  }
}

/** What an engagement that is over still holds is paid whole: the one of that size, or the soonest due. */
function payHeld(settlement: Settlement, { line, tolerance }: Claims, cents: number): number {
  const held = soonestFirst(onLine(settlement.payable, line)).filter(
    ({ engagement }) => engagement.to <= settlement.run.to,
  );
  const wholes = [...groupBy(held, ({ engagement }) => engagement).values()];
  const meant = wholes.filter((whole) => isNear(unpaidOf(whole), cents, tolerance));
  let left = cents;
  for (const whole of [...meant, ...wholes]) {
    if (isNear(unpaidOf(whole), left, tolerance)) roundTo(whole, left);
    if (left >= unpaidOf(whole)) left = payEarly(settlement, whole, left);
    // Part of a payout that was asked for is likelier than all of an allowance that was not.
    else if (whole.some(({ heldBy }) => heldBy === 'payout')) break;
  }
  return left;
}

function soonestFirst(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => a.dueOn.localeCompare(b.dueOn));
}

function payEarly(settlement: Settlement, entries: readonly Entry[], cents: number): number {
  let left = cents;
  for (const entry of entries) {
    const part = left - payAhead(settlement, [entry], left);
    left -= part;
    if (entry.engagement.to <= settlement.run.to) continue;
    entry.aheadCents += part;
    settlement.ahead[entry.line] += part;
  }
  return left;
}

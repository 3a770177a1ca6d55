import type { AllowanceLine } from '../salaries/payLines';
import {
  accruedOn,
  heldWholes,
  isPayout,
  marginOn,
  mayBeForfeit,
  soonestFirst,
  toleranceOn,
} from './allowanceClaims';
import {
  forfeitIn,
  isBackPay,
  isForHeld,
  isJust,
  isMonthlyShare,
  ownShareIn,
  type Claims,
} from './allowanceMeaning';
import { onLine, unpaidOf, type Entry } from './entries';
import { isNear, roundTo } from './rounding';
import { arrearsOf, payAhead, payArrears, payDue, post, type Settlement } from './settlement';

/** An allowance goes to what is due, then to what the rest looks meant for, then on account. */
export function settleAllowance(
  settlement: Settlement,
  { earlier, later }: Record<'earlier' | 'later', readonly Settlement[]>,
  line: AllowanceLine,
  cents: number,
): void {
  const claims = {
    settlement,
    earlier,
    line,
    accrued: accruedOn(settlement, line),
    margin: marginOn(settlement, earlier, line),
    arrears: arrearsOf(earlier, line),
    tolerance: toleranceOn(settlement, line),
    paysMonthly: [...earlier.slice(-3), settlement].some(({ paidShares }) =>
      paidShares.has('ifmCents'),
    ),
  };
  let left = payEarly(settlement, ownShareIn(claims, cents), cents);
  left = payDue(settlement, line, left, claims.tolerance);
  if (left === 0) return;

  const forfeit = forfeitIn(claims, left);
  recallLeave(forfeit, [settlement, ...later]);
  left = payEarly(settlement, forfeit, left);
  left = isMonthlyShare(claims, left) ? payShare(claims, left) : payLate(claims, left);
  const payable = soonestFirst(onLine(settlement.payable, line));
  const onAccount = payable.filter(({ heldBy }) => heldBy !== 'pending' && heldBy !== 'savings');
  left = payEarly(settlement, onAccount, left);
  settlement.spare[line] += payEarly(settlement, payable, left);
}

/** Pays the month's share, and whatever is exactly on top of it. Gives what is left. */
function payShare(claims: Claims, cents: number): number {
  const { settlement, line, accrued, margin, tolerance } = claims;
  if (isJust(claims, cents, unpaidOf(accrued))) settlement.paidShares.add(line);
  if (isNear(cents, unpaidOf(accrued), tolerance)) roundTo(accrued, cents);
  const left = payEarly(settlement, accrued, cents);
  if (isBackPay(claims, left)) return payBack(claims, left);
  const unchecked = isNear(left, margin, tolerance) ? left : 0;
  settlement.spare[line] += unchecked;
  return left - unchecked;
}

/** Pays allowances that were held, arrears, then the one on pay that was not checked. Gives what is left. */
function payLate(claims: Claims, cents: number): number {
  const { settlement, line, accrued, margin, tolerance, paysMonthly } = claims;
  const left = isBackPay(claims, cents) ? cents : payHeld(claims, cents);
  if (isBackPay(claims, left)) return payBack(claims, left);
  // From a payroll that pays month by month, it is a share that falls short.
  if (paysMonthly && left < unpaidOf(accrued) && !isNear(left, margin, tolerance))
    return payEarly(settlement, accrued, left);

  const closes = left < cents || onLine(settlement.due, line).length > 0;
  const isUnchecked = closes && isNear(left, margin, tolerance);
  const rest = isUnchecked ? left : payBack(claims, left);
  if (!closes || rest > margin + tolerance) return rest;
  // Less than all of it may as well be a share, which would be claimed again.
  settlement.spare[line] += isUnchecked ? rest : payEarly(settlement, accrued, rest);
  return 0;
}

/** A held allowance is paid whole: the one of that size, or the soonest due. */
function payHeld(claims: Claims, cents: number): number {
  const { settlement, line, tolerance } = claims;
  const all = heldWholes(settlement, line);
  const wholes = isForHeld(claims, cents) ? all : all.filter(isPayout);
  const meant = wholes.filter((whole) => isNear(unpaidOf(whole), cents, tolerance));
  let left = cents;
  for (const whole of [...meant, ...wholes]) {
    if (isNear(unpaidOf(whole), left, tolerance)) roundTo(whole, left);
    if (left >= unpaidOf(whole)) left = payEarly(settlement, whole, left);
    // Part of a payout that was asked for is likelier than all of an allowance that was not.
    else if (isPayout(whole)) break;
  }
  return left;
}

function payBack({ settlement, earlier, line, tolerance }: Claims, cents: number): number {
  return payArrears(settlement, earlier, line, cents, tolerance);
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

/** An IFM that might have been forfeit, and was paid, earns its ICCP: that falls due with the rest. */
function recallLeave(paid: readonly Entry[], open: readonly [Settlement, ...Settlement[]]): void {
  for (const { engagement, date } of onLine(paid, 'ifmCents')) {
    const leave = onLine([...open[0].due, ...open[0].payable], 'iccpCents').filter(
      (entry) => entry.engagement === engagement && entry.date === date,
    );
    const recalled = leave.filter(mayBeForfeit);
    for (const one of open) one.payable = one.payable.filter((entry) => !recalled.includes(entry));
    for (const entry of recalled) entry.dueOn = soonestFirst(leave)[0]!.dueOn;
    post(open, recalled);
  }
}

import type { AllowanceLine } from '../salaries/payLines';
import { heldWholes, isPayout, mayBeForfeit } from './allowanceClaims';
import { onLine, unpaidOf, type Entry } from './entries';
import { isNear } from './rounding';
import type { Settlement } from './settlement';

/** A summary has one total for an allowance. These are what it may be meant for, besides what is due. */
export interface Claims {
  settlement: Settlement;
  earlier: readonly Settlement[];
  line: AllowanceLine;
  /** The share so far of jobs that still run. */
  accrued: Entry[];
  /** At most, the allowance on pay that was not checked. */
  margin: number;
  arrears: number;
  tolerance: number;
  paysMonthly: boolean;
}

/** That sum, with or without the allowance on pay that was not checked. */
export function isJust({ margin, tolerance }: Claims, cents: number, sum: number): boolean {
  return sum > 0 && (isNear(cents, sum, tolerance) || isNear(cents, sum + margin, tolerance));
}

/** That sum, with any part of that allowance. */
function mayBe({ margin, tolerance }: Claims, cents: number, sum: number): boolean {
  return sum > 0 && cents >= sum - tolerance && cents <= sum + margin + tolerance;
}

/**
 * A payroll that pays month by month, and pays just what this month earned, has not made up for a
 * short share. Gives the part of that sum which belongs to jobs that still run.
 */
export function ownShareIn(claims: Claims, cents: number): Entry[] {
  const { settlement, earlier, line, accrued, paysMonthly } = claims;
  if (!paysMonthly) return [];
  const paidTo = earlier.at(-1)?.run.to ?? '';
  const isOwn = ({ date, heldBy }: Entry): boolean => date > paidTo || heldBy === 'payout';
  const fits = (entries: Entry[]): boolean => isJust(claims, cents, unpaidOf(entries));
  const due = onLine(settlement.due, line);
  const share = accrued.filter(isOwn);
  if (fits(due) || fits([...due, ...accrued])) return [];
  return fits(share) || fits([...due.filter(isOwn), ...share]) ? share : [];
}

/** What may be forfeit is only taken for paid if the sum is just that, alone or with what else was earned. */
export function forfeitIn(claims: Claims, cents: number): Entry[] {
  const { payable, run } = claims.settlement;
  const forfeit = onLine(payable, claims.line).filter(
    (entry) => mayBeForfeit(entry) && entry.date <= run.to && entry.engagement.job.to >= run.from,
  );
  if (forfeit.length === 0) return [];
  const earned = [...forfeit, ...claims.accrued];
  const ended = earned.filter(({ engagement }) => engagement.to <= run.to);
  const meant = [claims.accrued, earned, ended, forfeit].find((some) =>
    isJust(claims, cents, unpaidOf(some)),
  );
  return meant?.filter(mayBeForfeit) ?? [];
}

export function isMonthlyShare(claims: Claims, cents: number): boolean {
  const { settlement, line, accrued, margin, tolerance } = claims;
  const share = unpaidOf(accrued);
  if (share === 0 || isBackPay(claims, cents)) return false;
  // A payout falls due sooner, so a sum that could be either is safer there.
  const payouts = heldWholes(settlement, line).filter(isPayout).map(unpaidOf);
  if (payouts.some((payout) => isJust(claims, cents, payout))) return false;
  if (isNear(cents, share, tolerance)) return true;
  if (isNear(cents, margin, tolerance)) return false;
  return mayBe(claims, cents, share) && !payouts.some((payout) => mayBe(claims, cents, payout));
}

/** A sum is taken for back pay if it is about the arrears, and nothing else is nearer. */
export function isBackPay(claims: Claims, cents: number): boolean {
  const { arrears, accrued, margin, tolerance } = claims;
  if (arrears === 0) return false;
  const others = [unpaidOf(accrued), renewedCents(claims), margin].map((sum) =>
    Math.abs(cents - sum),
  );
  return isNear(cents, arrears, Math.min(2 * tolerance, ...others));
}

/** Beside arrears, a sum goes to what need not be paid yet only if it is just that. */
export function isForHeld(claims: Claims, cents: number): boolean {
  if (claims.arrears === 0) return true;
  const held = heldWholes(claims.settlement, claims.line).map(unpaidOf);
  return [...held, renewedCents(claims)].some((sum) => mayBe(claims, cents, sum));
}

/** What a payroll that closes each contract pays for those that were renewed. */
function renewedCents({ accrued, settlement }: Claims): number {
  return unpaidOf(accrued.filter(({ engagement }) => engagement.to <= settlement.run.to));
}

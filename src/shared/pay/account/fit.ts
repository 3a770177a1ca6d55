import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import type { Hours } from './entries';
import { ROUNDING_MINUTES, roundingCents } from './rounding';
import {
  DAY_OFF_MINUTES,
  mayBeHolidays,
  mayBeWeeksNotSent,
  worthOfUnstated,
  type RatedRun,
} from './unstatedHours';

/**
 * How hard each thing is to believe of a payroll. They add up. Each thing that a correct one may do
 * weighs less than a shortfall, so a reading that accuses is the last resort.
 */
export const STRAIN = {
  paidDoubt: 1,
  wholeHolidays: 1,
  backPay: 1,
  missingCutWeek: 1,
  missingHours: 2,
  unevenWait: 3,
  changeOfHabit: 4,
  oddMinutes: 5,
  roughHolidays: 5,
  /** Some of what is in doubt, or in arrears. */
  partPayment: 5,
  hoursMadeUp: 6,
  /** Hours or money beyond the statements, while a week of an assignment has none. */
  weekNotSent: 7,
  changeOfLevel: 8,
  unstatedHours: 9,
  /** On top of `unstatedHours`: a cut week waits whole, so they are more likely part of it. */
  besideWaitingHours: 5,
  shortfall: 10,
  overpayment: 11,
};

/** A run's hours under one reading of its habits. */
export interface Balance {
  /** What it would owe, less what it paid. */
  unpaid: Hours;
  /** The unpaid time is just that of the week that the run cuts. */
  lacksCutWeek: boolean;
  /** Hours wait, though no salary has been seen to pay a week that did. */
  hoursNewlyWait: boolean;
  /** What earlier runs left unpaid, or negative if the last one paid too much. */
  owedCents: number;
}

/** How well that balance can be explained. */
export interface Fit {
  strain: number;
  paidDoubts: Doubt[];
  /** What it adds to the arrears, or takes off them. */
  lackCents: number;
}

/** `mixes` are the sets of doubts that the run may have paid, from none to all. */
export function fitOf(run: RatedRun, mixes: readonly Doubt[][], balance: Balance): Fit {
  return exactFit(run, mixes, balance) ?? roughFit(run, mixes.at(-1)!, balance);
}

function exactFit(run: RatedRun, mixes: readonly Doubt[][], balance: Balance): Fit | null {
  const { unpaid, owedCents } = balance;
  // Unpaid time with the right money is a coincidence, not a habit.
  if (unpaid.minutes > ROUNDING_MINUTES) return null;
  const tolerance = roundingCents(run.paid.minutes);
  for (const paidDoubts of mixes) {
    const cents = unpaid.cents + centsOf(paidDoubts);
    const backPayCents = Math.abs(cents) <= tolerance ? 0 : owedCents;
    if (Math.abs(cents + backPayCents) > tolerance) continue;
    // Back pay may come with hours or without, and so may a top-up to the guarantee.
    const mayAddTime =
      (backPayCents > 0 && minutesOf(paidDoubts) === 0) ||
      paidDoubts.some(({ code }) => code === 'below_guarantee');
    if (!mayAddTime && unpaid.minutes + minutesOf(paidDoubts) < -ROUNDING_MINUTES) continue;
    const strain = (paidDoubts.length && STRAIN.paidDoubt) + (backPayCents && STRAIN.backPay);
    return { strain, paidDoubts, lackCents: -backPayCents };
  }
  return null;
}

function roughFit(run: RatedRun, doubts: readonly Doubt[], balance: Balance): Fit {
  const { unpaid } = balance;
  const owedCents = Math.max(0, balance.owedCents);
  const tolerance = roundingCents(run.paid.minutes);
  const excess = { minutes: -unpaid.minutes, cents: -unpaid.cents };
  const hasUnstated = excess.minutes > ROUNDING_MINUTES;
  const onTime = hasUnstated ? strainOfUnstated(run, excess.minutes, balance) : 0;
  const lack = unpaid.cents + (hasUnstated ? worthOfUnstated(run, excess) : 0);
  const fit = (strain: number, lackCents: number): Fit => ({ strain, paidDoubts: [], lackCents });

  if (owedCents > 0 && excess.cents > 0 && onTime > STRAIN.hoursMadeUp)
    return fit(STRAIN.hoursMadeUp, -Math.min(owedCents, excess.cents));
  if (unpaid.minutes > ROUNDING_MINUTES) {
    const onHours = balance.lacksCutWeek ? STRAIN.missingCutWeek : STRAIN.missingHours;
    return fit(onHours + STRAIN.shortfall, lack);
  }
  if (Math.abs(lack) <= tolerance) return fit(onTime, 0);
  if (lack > 0) return fit(onTime + STRAIN.shortfall, lack);
  // Hours with no statement may be overtime, of whose pay a third at most is uplift.
  const upliftCents = hasUnstated ? excess.cents / 3 : 0;
  if (owedCents > 0 || -lack <= centsOf(doubts) + upliftCents + tolerance)
    return fit(onTime + STRAIN.partPayment, -Math.min(owedCents, -lack));
  const onMoney = run.rates.ofWeeks.length > 0 ? STRAIN.weekNotSent : STRAIN.overpayment;
  return fit(onTime + onMoney, lack);
}

function strainOfUnstated({ rates }: RatedRun, minutes: number, balance: Balance): number {
  if (mayBeHolidays(rates, minutes))
    return minutes % DAY_OFF_MINUTES === 0 ? STRAIN.wholeHolidays : STRAIN.roughHolidays;
  if (mayBeWeeksNotSent(rates, minutes)) return STRAIN.weekNotSent;
  // Part of a holiday, or the overtime of a week that has no statement.
  const isPart = rates.ofHolidays.length + rates.ofWeeks.length > 0 && minutes < DAY_OFF_MINUTES;
  const isDoubtful = balance.hoursNewlyWait && !isPart;
  return STRAIN.unstatedHours + (isDoubtful ? STRAIN.besideWaitingHours : 0);
}

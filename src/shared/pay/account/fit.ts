import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import type { Hours } from './entries';
import { isNear, ROUNDING_MINUTES, roundingCents } from './rounding';
import {
  DAY_OFF_MINUTES,
  hasRoomFor,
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
  backPay: 1,
  missingCutWeek: 1,
  unstatedOvertime: 1,
  extrasOver: 1,
  wholeHolidays: 2,
  missingHours: 2,
  /** Premiums or expenses are short, and so are the hours. */
  extrasShortToo: 2,
  unevenWait: 3,
  /** The right hours for too little money, from a payroll that has done so before. */
  shortfallAgain: 3,
  changeOfHabit: 4,
  oddMinutes: 5,
  roughHolidays: 5,
  /** Some of what is in doubt, or in arrears. */
  partPayment: 6,
  hoursMadeUp: 7,
  /** Hours or money beyond the statements, while a week of an assignment has none. */
  weekNotSent: 7,
  changeOfLevel: 8,
  extrasShortAlone: 9,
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
  /** The time in it. */
  owedMinutes: number;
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
  const { unpaid, owedCents, owedMinutes } = balance;
  // Unpaid time with the right money is a coincidence, not a habit.
  if (unpaid.minutes > ROUNDING_MINUTES) return null;
  const tolerance = roundingCents(run.paid.minutes);
  for (const backPayCents of new Set([0, owedCents])) {
    const paidDoubts = mixes.find((doubts) => {
      if (!isNear(-unpaid.cents, centsOf(doubts) + backPayCents, tolerance)) return false;
      // Back pay may come with hours or without, and so may a top-up to the guarantee.
      const mayAddTime =
        (backPayCents > 0 && owedMinutes > 0) ||
        doubts.some(({ code }) => code === 'below_guarantee');
      return mayAddTime || unpaid.minutes + minutesOf(doubts) >= -ROUNDING_MINUTES;
    });
    if (!paidDoubts) continue;
    const strain = (paidDoubts.length && STRAIN.paidDoubt) + (backPayCents && STRAIN.backPay);
    return { strain, paidDoubts, lackCents: -backPayCents };
  }
  return null;
}

/** The time paid beyond what is due may all be what earlier runs lack. */
function makesUpHours({ unpaid, owedMinutes }: Balance): boolean {
  return -unpaid.minutes > ROUNDING_MINUTES && -unpaid.minutes <= owedMinutes + ROUNDING_MINUTES;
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

  if (excess.cents > 0 && makesUpHours(balance)) {
    const strain = Math.min(onTime + STRAIN.backPay, STRAIN.hoursMadeUp);
    return fit(strain, -Math.min(owedCents, excess.cents));
  }
  if (unpaid.minutes > ROUNDING_MINUTES || lack > tolerance)
    return fit(strainOfShortfall(run, balance, onTime), lack);
  if (run.isToppedUp) return fit(STRAIN.paidDoubt, 0);
  if (-lack <= tolerance) return fit(onTime, 0);
  // Hours with no statement may be overtime, of whose pay a third at most is uplift.
  const upliftCents = hasUnstated ? excess.cents / 3 : 0;
  const lacksWeeks = run.rates.ofWeeks.length > 0;
  if (lacksWeeks && -lack <= upliftCents) return fit(onTime + STRAIN.unstatedOvertime, 0);
  if (owedCents > 0 || -lack <= centsOf(doubts) + upliftCents + tolerance)
    return fit(onTime + STRAIN.partPayment, -Math.min(owedCents, -lack));
  return fit(onTime + (lacksWeeks ? STRAIN.weekNotSent : STRAIN.overpayment), lack);
}

function strainOfShortfall({ rates }: RatedRun, balance: Balance, onTime: number): number {
  const { unpaid, lacksCutWeek, owedCents, owedMinutes } = balance;
  if (unpaid.minutes > ROUNDING_MINUTES)
    return STRAIN.shortfall + (lacksCutWeek ? STRAIN.missingCutWeek : STRAIN.missingHours);
  const onMoney = owedCents > 0 && owedMinutes === 0 ? STRAIN.shortfallAgain : STRAIN.shortfall;
  // Less than the holidays' time is what is left of them once some hours are missing.
  const isRest = -unpaid.minutes < rates.ofHolidays.length * DAY_OFF_MINUTES;
  return onMoney + Math.min(onTime, isRest ? STRAIN.wholeHolidays + STRAIN.missingHours : onTime);
}

function strainOfUnstated({ rates }: RatedRun, minutes: number, balance: Balance): number {
  if (mayBeHolidays(rates, minutes))
    return minutes % DAY_OFF_MINUTES === 0 ? STRAIN.wholeHolidays : STRAIN.roughHolidays;
  if (mayBeWeeksNotSent(rates, minutes)) return STRAIN.weekNotSent;
  // Part of a holiday, or of the one week that has no statement.
  const isPart = hasRoomFor(rates, minutes) && rates.ofWeeks.length <= 5;
  const isDoubtful = balance.hoursNewlyWait && !isPart;
  return STRAIN.unstatedHours + (isDoubtful ? STRAIN.besideWaitingHours : 0);
}

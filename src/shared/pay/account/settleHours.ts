import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import { hoursOf, onLine, payOff, unpaidOf, type Hours } from './entries';
import { levelMinutesOf } from './levelling';
import { ROUNDING_MINUTES, roundingCents } from './rounding';
import type { ScheduledRun } from './schedule';
import { arrearsOf, payArrears, payDue, type Settlement } from './settlement';
import { worthOfUnstated, type RatedRun } from './unstatedHours';

/** Doubts about time off, which a salary may pay as hours that no statement shows. */
const ABOUT_TIME: readonly Doubt['code'][] = [
  'holiday_unpaid',
  'holiday_worked',
  'below_guarantee',
  'ended_early',
];

/** Pay for hours goes to what is due, then to arrears, then to doubts. Unstated hours stay apart. */
export function settleHours(settlement: Settlement, earlier: readonly Settlement[]): void {
  const { run, spare } = settlement;
  if (mayBeBackPay(run, earlier)) run.paidDoubts = [];
  const { paid, paidDoubts, doubts, levelling, wait } = run;
  const due = hoursOf(settlement.due);
  const tolerance = roundingCents(Math.max(due.minutes, paid.minutes));

  const excess = Math.max(0, paid.minutes - due.minutes);
  const forDoubts = Math.min(excess, minutesOf(paidDoubts));
  const shorts = earlier.filter(lacksHours);
  const unstated = repayMinutes(shorts, excess - forDoubts);
  const doubtsCents = Math.min(Math.max(0, paid.grossCents - due.cents), centsOf(paidDoubts));
  payOff(paidDoubts, Infinity);
  // A level month pays its public holidays with the rest.
  if (levelling && paid.minutes >= levelMinutesOf(levelling.rules)) {
    const holidays = doubts.filter(({ code }) => code === 'holiday_unpaid');
    payOff(holidays, Infinity);
  }
  const isExplained = paidDoubts.length > 0 || unstated <= ROUNDING_MINUTES;
  const asideCents = isExplained
    ? 0
    : setAside(
        run,
        { minutes: unstated, cents: paid.grossCents - due.cents },
        arrearsOf(shorts, 'grossCents'),
      );

  const cents = paid.grossCents - doubtsCents - asideCents;
  const prepaid = takeCredit(earlier.at(-1), due.cents - cents > tolerance ? due.cents - cents : 0);
  const surplus = payDue(settlement, 'grossCents', cents + prepaid, tolerance);
  const left = payArrears(settlement, earlier, 'grossCents', surplus, tolerance);

  const open = [...doubts, ...(earlier.at(-1)?.run.doubts ?? [])];
  payOff(
    open.filter(({ code }) => ABOUT_TIME.includes(code)),
    asideCents,
  );
  const unexplained = payOff(open, left);

  settlement.expected.minutes = due.minutes;
  settlement.expected.grossCents -= prepaid;
  settlement.prepaidCents = prepaid;
  settlement.missingMinutes = Math.max(0, due.minutes - paid.minutes);
  // What nothing proves, beside a week that seems to wait, may be for that very week.
  const unproven = (wait.minutes && asideCents) + doubtsCents + left;
  settlement.creditCents = Math.max(Math.min(unproven, wait.cents), asideCents ? 0 : unexplained);
  spare.minutes = forDoubts + unstated > ROUNDING_MINUTES ? forDoubts + unstated : 0;
  spare.grossCents += doubtsCents + asideCents + left;
}

/** What is proven comes before what is in doubt, unless this payroll has been seen to pay such things. */
function mayBeBackPay({ paidDoubts, paid }: ScheduledRun, earlier: readonly Settlement[]): boolean {
  if (paidDoubts.length === 0) return false;
  const arrears = arrearsOf(earlier, 'grossCents');
  if (arrears === 0 || centsOf(paidDoubts) > arrears + 2 * roundingCents(paid.minutes))
    return false;
  const seen = earlier.flatMap(({ run }) => run.paidDoubts.map(({ code }) => code));
  return !paidDoubts.every(({ code }) => seen.includes(code));
}

/** Hours whose money has come without them are settled. */
function lacksHours({ missingMinutes, shortLines, due }: Settlement): boolean {
  if (missingMinutes <= ROUNDING_MINUTES) return false;
  return !shortLines.has('grossCents') || unpaidOf(onLine(due, 'grossCents')) > 0;
}

/** Time paid beyond what is due first makes up for earlier runs. Gives what is left of it. */
function repayMinutes(shorts: readonly Settlement[], minutes: number): number {
  let left = minutes;
  for (const short of shorts) {
    const part = Math.min(left, short.missingMinutes);
    short.missingMinutes -= part;
    left -= part;
  }
  return left;
}

/** Beside hours that make up for earlier runs, those with no statement get what is left. */
function setAside(run: RatedRun, unstated: Hours, arrearsCents: number): number {
  return arrearsCents > 0
    ? Math.max(0, unstated.cents - arrearsCents)
    : worthOfUnstated(run, unstated);
}

function takeCredit(previous: Settlement | undefined, wantedCents: number): number {
  if (!previous) return 0;
  const cents = Math.min(previous.creditCents, wantedCents);
  previous.spare.grossCents -= cents;
  return cents;
}

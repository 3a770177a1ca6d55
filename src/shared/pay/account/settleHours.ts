import { sumOf } from '../../lists';
import { centsOf, minutesOf } from '../../work/wages/calculation';
import type { Doubt } from './doubt';
import { hoursOf, onLine, payOff, unpaidOf, type Hours } from './entries';
import { levelMinutesOf } from './levelling';
import { ROUNDING_MINUTES, roundingCents } from './rounding';
import { arrearsOf, payArrears, payDue, type Settlement } from './settlement';
import { isAtPlainRate, worthOfUnstated, type RatedRun } from './unstatedHours';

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
  const { paid, paidDoubts, doubts, levelling } = run;
  const due = hoursOf(settlement.due);
  const tolerance = roundingCents(Math.max(due.minutes, paid.minutes));

  const excess = Math.max(0, paid.minutes - due.minutes);
  const forDoubts = Math.min(excess, minutesOf(paidDoubts));
  const forHolidays = paidDoubts.length > 0 ? 0 : holidayMinutesIn(excess, doubts, earlier);
  const unstated = forHolidays + repayMinutes(earlier, excess - forDoubts - forHolidays);
  const doubtsCents = Math.min(paid.grossCents, centsOf(paidDoubts));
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
        unstated < excess ? arrearsOf(earlier, 'grossCents') : 0,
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
  // Hours set aside beside a week that seems to wait may be that very week.
  settlement.creditCents =
    asideCents > 0 ? Math.min(asideCents + left, run.wait.cents) : unexplained;
  spare.minutes = forDoubts + (unstated > ROUNDING_MINUTES ? unstated : 0);
  spare.grossCents += doubtsCents + asideCents + left;
}

/** Time paid beyond what is due is a holiday off the statements, if it looks more like that than back pay. */
function holidayMinutesIn(
  excess: number,
  doubts: readonly Doubt[],
  earlier: readonly Settlement[],
): number {
  const holidays = minutesOf(doubts.filter(({ code }) => code === 'holiday_unpaid'));
  if (holidays === 0 || excess < holidays / 2) return 0;
  const owed = sumOf(earlier.filter(lacksHours), (short) => short.missingMinutes);
  return excess === owed ? 0 : Math.min(excess, holidays);
}

function lacksHours({ shortLines, due }: Settlement): boolean {
  return shortLines.has('grossCents') && unpaidOf(onLine(due, 'grossCents')) > 0;
}

/** Time paid beyond what is due first makes up for earlier runs. Gives what is left of it. */
function repayMinutes(earlier: readonly Settlement[], minutes: number): number {
  let left = minutes;
  for (const short of earlier.filter(lacksHours)) {
    const part = Math.min(left, short.missingMinutes);
    short.missingMinutes -= part;
    left -= part;
  }
  return left;
}

/** Beside hours that make up for earlier runs, they get what is left, if that is a plain rate. */
function setAside(run: RatedRun, { minutes, cents }: Hours, arrearsCents: number): number {
  const rest = { minutes, cents: cents - arrearsCents };
  return worthOfUnstated(run, isAtPlainRate(run, rest) ? rest : { minutes, cents });
}

function takeCredit(previous: Settlement | undefined, wantedCents: number): number {
  if (!previous) return 0;
  const cents = Math.min(previous.creditCents, wantedCents);
  previous.spare.grossCents -= cents;
  return cents;
}

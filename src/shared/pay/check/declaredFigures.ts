import { sumOf } from '../../lists';
import {
  isWithin,
  monthOf,
  monthRange,
  rangesOverlap,
  type Day,
  type DayRange,
  type Month,
} from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import type { Account } from '../account/account';
import { mayBeForfeit } from '../account/allowanceClaims';
import { NEVER, onLine, type Entry } from '../account/entries';
import type { Settlement } from '../account/settlement';
import { figuresBy, isAllowance } from '../salaries/payLines';
import type { Declaration } from './declaration';

/**
 * France Travail asks for a calendar month. An entry belongs to the month in which it was earned,
 * whichever salary pays it, and what a salary pays beyond the entries belongs to that salary's.
 */
export function declarationOf(
  account: Account,
  period: Month,
  noted: readonly { date: Day; minutes: number; otherEmployer?: boolean }[],
  today: Day,
): Declaration {
  const month = monthRange(period);
  const entries = account.entries.filter(({ line, date, engagement }) =>
    isWithin(month, isAllowance(line) ? engagement.to : date),
  );
  const settlements = account.settlements.filter((one) => monthOfRun(one) === period);
  const declared = figuresBy((name) => {
    const earned =
      name === 'minutes'
        ? minutesOf(onLine(entries, 'grossCents'))
        : sumOf(onLine(entries, name), declaredCents);
    return earned + sumOf(settlements, ({ spare, ahead }) => spare[name] + ahead[name]);
  });

  const isFinal =
    (entries.length > 0 || account.settlements.some(({ run }) => rangesOverlap(run, month))) &&
    isClosed(account, month, today) &&
    entries.every(isSettled) &&
    settlements.every(
      ({ spare, run }) =>
        spare.minutes === 0 || (isWithin(month, run.from) && isWithin(month, run.to)),
    );
  const isPaid = (day: Day): boolean => account.settlements.some(({ run }) => isWithin(run, day));
  const forAgency = noted.filter(({ otherEmployer }) => !otherEmployer);

  return {
    period,
    status: isFinal ? 'final' : 'estimated',
    minutes: declared.minutes,
    grossCents: Math.max(0, declared.grossCents + declared.premiumsCents + declared.iccpCents),
    ifmCents: Math.max(0, declared.ifmCents),
    otherEmployerMinutes: minutesOf(noted) - minutesOf(forAgency),
    unstatedMinutes: minutesOf(
      unstatedDays(account, forAgency).filter(({ date }) => !isPaid(date)),
    ),
  };
}

/** The noted days that no statement has. A week that was never sent shows nowhere else. */
export function unstatedDays<Noted extends { date: Day }>(
  { engagements }: Account,
  noted: readonly Noted[],
): Noted[] {
  const isStated = (day: Day): boolean =>
    engagements.some(
      (one) =>
        isWithin(one, day) && one.lines.some(({ date, minutes }) => date === day && minutes > 0),
    );
  return noted.filter(({ date }) => !isStated(date));
}

/** What was paid ahead went with its salary, and what may be forfeit counts only once it is paid. */
function declaredCents(entry: Entry): number {
  return entry.cents - entry.aheadCents - (mayBeForfeit(entry) ? entry.unpaidCents : 0);
}

/** Its payslip's month, unless all of its hours were worked in another. */
function monthOfRun({ run, due, spare }: Settlement): Month {
  const { period } = run.latest;
  const months = onLine(due, 'grossCents').map(({ date }) => monthOf(date));
  return spare.minutes > 0 || months.includes(period) ? period : (months.sort().at(-1) ?? period);
}

/** Whether the salaries have reached the month, and no more hours can come for it. */
function isClosed({ settlements, engagements }: Account, month: DayRange, today: Day): boolean {
  const paidTo = settlements.at(-1)?.run.to;
  if (!paidTo || paidTo < month.from) return false;
  if (paidTo >= month.to) return true;
  return today > month.to && engagements.every(({ from, to }) => to <= paidTo || from > month.to);
}

function isSettled({ line, unpaidCents, dueOn }: Entry): boolean {
  return unpaidCents === 0 || dueOn === NEVER || line === 'ifmCents' || line === 'expensesCents';
}

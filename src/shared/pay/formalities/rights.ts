import { sumOf } from '../../lists';
import { isWithin, monthOf, shiftMonth, type Day } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import type { Account } from '../account/account';
import type { Engagement } from '../account/engagements';
import { onLine, type Entry } from '../account/entries';
import type { Rights } from './formalities';

/** The branch's cover, as Intérimaires Santé gave it in 2021. It starts past these hours. */
export const HEALTH_COVER = { minutes: 414 * 60, months: 12, contractMonths: 3 };

/** Service-public F38881, July 2026. Some claims need less, or look further back. */
export const UNEMPLOYMENT = { minutes: 910 * 60, days: 130, months: 24 };

/** Hours at other agencies count too, so these are minima. */
export function rightsOf(account: Account, today: Day): Rights {
  const twoYearsAgo = monthsAfter(today, -UNEMPLOYMENT.months);
  const worked = hoursAfter(account, twoYearsAgo).filter(
    ({ kind, minutes }) => kind !== 'levelling' && minutes > 0,
  );

  return {
    healthCover: {
      minutes: minutesAfter(account, monthsAfter(today, -HEALTH_COVER.months)),
      byContract: account.engagements.some((one) => isWithin(one, today) && coversAtOnce(one)),
    },
    unemployment: {
      minutes: minutesAfter(account, twoYearsAgo),
      days: new Set(worked.map(({ date }) => date)).size,
    },
  };
}

export function hasHealthCover({ minutes, byContract }: Rights['healthCover']): boolean {
  return byContract || minutes > HEALTH_COVER.minutes;
}

/** From 0 to 1, by hours or by days, whichever is further on. */
export function unemploymentProgress({ minutes, days }: Rights['unemployment']): number {
  return Math.min(1, Math.max(minutes / UNEMPLOYMENT.minutes, days / UNEMPLOYMENT.days));
}

/** Only to compare days with: it may be a 31 February. */
function monthsAfter(day: Day, months: number): string {
  return shiftMonth(monthOf(day), months) + day.slice(7);
}

function hoursAfter({ entries }: Account, day: string): Entry[] {
  return onLine(entries, 'grossCents').filter(({ date }) => date > day);
}

/** With the hours that a salary paid and no statement shows. */
function minutesAfter(account: Account, day: string): number {
  const paid = account.settlements.filter(({ run }) => run.from > day);
  return minutesOf(hoursAfter(account, day)) + sumOf(paid, ({ spare }) => spare.minutes);
}

function coversAtOnce({ from, to, postings }: Engagement): boolean {
  return (
    postings[0].contractType === 'CDI_INT' || to >= monthsAfter(from, HEALTH_COVER.contractMonths)
  );
}

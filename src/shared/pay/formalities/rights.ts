import { sumOf } from '../../lists';
import { isWithin, monthsAfter, type Day } from '../../time';
import { minutesOf } from '../../work/wages/calculation';
import type { WageLine } from '../../work/wages/lines';
import type { Account } from '../account/account';
import type { Engagement } from '../account/engagements';
import type { Rights } from './formalities';

/** The branch's cover, as Intérimaires Santé gave it in 2021. It starts past these hours. */
export const HEALTH_COVER = { minutes: 414 * 60, months: 12, contractMonths: 3 };

/** Service-public F38881, July 2026. Some claims need less, or look further back. */
export const UNEMPLOYMENT = { minutes: 910 * 60, days: 130, months: 24 };

/** Hours at other agencies count too, so these are minima. */
export function rightsOf(account: Account, today: Day): Rights {
  const twoYearsAgo = monthsAfter(today, -UNEMPLOYMENT.months);

  return {
    healthCover: {
      minutes: minutesAfter(account, monthsAfter(today, -HEALTH_COVER.months)),
      byContract: account.engagements.some((one) => isWithin(one, today) && coversAtOnce(one)),
    },
    unemployment: {
      minutes: minutesAfter(account, twoYearsAgo),
      days: new Set(statedAfter(account, twoYearsAgo).map(({ date }) => date)).size,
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

/** From the statements' own days, since one entry of the account may stand for several. */
function statedAfter({ engagements }: Account, day: string): WageLine[] {
  return engagements
    .flatMap(({ lines }) => lines)
    .filter(({ date, minutes }) => date > day && minutes > 0);
}

/** With the hours that a salary paid and no statement shows. */
function minutesAfter(account: Account, day: string): number {
  const paid = account.settlements.filter(({ run }) => run.from > day);
  const levellings = account.entries.filter(({ kind, date }) => kind === 'levelling' && date > day);
  const unstated = minutesOf(levellings) + sumOf(paid, ({ spare }) => spare.minutes);
  return minutesOf(statedAfter(account, day)) + unstated;
}

function coversAtOnce({ from, to, postings }: Engagement): boolean {
  return (
    postings[0].contractType === 'CDI_INT' || to >= monthsAfter(from, HEALTH_COVER.contractMonths)
  );
}

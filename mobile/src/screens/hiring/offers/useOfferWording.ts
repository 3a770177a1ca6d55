import { useTranslation } from 'react-i18next';
import type { OfferCard } from '@shared/hiring/offers/offer';
import { employerOf } from '@shared/hiring/offers/wording';
import { dayIn, daysBetween, type Instant } from '@shared/time';
import { useFormat, useToday } from '../../../hooks';

const COUNTED_DAYS = 30;

interface OfferWording {
  /** "Confidentiel · Vénissieux". */
  employer(offer: OfferCard): string;
  /** "Dès le 4 janv." Null if the offer gives no date. */
  start(offer: OfferCard): string | null;
  /** "Hier", "Il y a 3 j". */
  age(instant: Instant): string;
  isToday(instant: Instant): boolean;
}

export function useOfferWording(): OfferWording {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const daysSince = (instant: Instant): number =>
    daysBetween(dayIn(format.timeZone, instant), today);

  return {
    employer: (offer) => employerOf(offer, format),
    isToday: (instant) => daysSince(instant) === 0,

    start({ startDate }) {
      if (!startDate) return null;
      if (startDate <= today) return t('offers.startsNow');
      return t('offers.startsOn', { date: format.shortDate(startDate) });
    },

    age(instant) {
      const days = daysSince(instant);
      if (days < 0 || days > COUNTED_DAYS) return format.date(instant);
      if (days === 0) return t('common.today');
      return days === 1 ? t('common.yesterday') : t('offers.daysAgo', { days });
    },
  };
}

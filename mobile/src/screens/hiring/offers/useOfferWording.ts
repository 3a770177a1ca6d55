import { useTranslation } from 'react-i18next';
import type { OfferCard } from '@shared/hiring/offers/offer';
import { dayIn, daysBetween, type Instant } from '@shared/time';
import { useFormat, useToday } from '../../../hooks';

const COUNTED_DAYS = 30;

interface OfferWording {
  /** "Confidentiel · Vénissieux". */
  employer(offer: OfferCard): string;
  /** "14,50–16 € /h". Null if the offer gives no pay. */
  pay(offer: OfferCard): string | null;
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
    employer: ({ company, city }) => `${company ?? t('offers.confidential')} · ${city}`,
    isToday: (instant) => daysSince(instant) === 0,

    pay({ salaryMinCents, salaryMaxCents, salaryPeriod }) {
      const bounds = [...new Set([salaryMinCents, salaryMaxCents])].filter(
        (cents) => cents !== null,
      );
      if (bounds.length === 0) return null;
      const amount = bounds.map(format.money).join('–').replace(/\s€–/, '–');
      return salaryPeriod ? t(`offers.payPer.${salaryPeriod}`, { amount }) : amount;
    },

    age(instant) {
      const days = daysSince(instant);
      if (days < 0 || days > COUNTED_DAYS) return format.date(instant);
      if (days === 0) return t('common.today');
      return days === 1 ? t('common.yesterday') : t('offers.daysAgo', { days });
    },
  };
}

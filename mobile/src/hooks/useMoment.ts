import { useTranslation } from 'react-i18next';
import { dayIn, daysBetween, type Instant } from '@shared/time';
import { useFormat } from './useFormat';
import { useToday } from './useNow';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

/** Words a moment for the middle of a sentence: "demain à 6 h 00". */
export function useMoment(): (instant: Instant) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (instant) => {
    const day = NEAR_DAYS[daysBetween(today, dayIn(format.timeZone, instant))] ?? 'dated';
    return t(`common.moment.${day}`, {
      date: format.shortDate(instant),
      time: format.time(instant),
    });
  };
}

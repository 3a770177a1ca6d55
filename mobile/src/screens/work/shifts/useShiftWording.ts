import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import { daysBetween, type Day } from '@shared/time';
import type { ShiftHours } from '@shared/work/wages/shifts';
import { useFormat, useToday } from '../../../hooks';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

interface ShiftWording {
  /** "Demain", "Lundi" within the week to come, "Lun. 18 janv." further off. */
  day(date: Day): string;
  /** "13 h – 21 h". */
  hours(shift: ShiftHours): string;
}

export function useShiftWording(): ShiftWording {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return {
    day(date) {
      const days = daysBetween(today, date);
      const near = NEAR_DAYS[days + 1];
      if (near) return t(`common.${near}`);
      return capitalised(
        days > 0 && days < 7
          ? format.pattern(date, 'EEEE')
          : `${format.pattern(date, 'EEE')} ${format.shortDate(date)}`,
      );
    },
    hours: ({ start, end }) => `${format.clock(start)}\u00a0–\u00a0${format.clock(end)}`,
  };
}

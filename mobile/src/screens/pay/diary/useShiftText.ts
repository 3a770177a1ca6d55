import { useTranslation } from 'react-i18next';
import type { Shift } from '@shared/pay/diary/entry';
import { useFormat } from '../../../hooks';

/** "08:00 – 18:00 · pause 30 min". */
export function useShiftText(): (shift: Shift) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ start, end, breakMinutes, otherEmployer }) =>
    [
      `${start} – ${end}`,
      breakMinutes > 0 && t('diary.pause', { pause: format.duration(breakMinutes) }),
      otherEmployer && t('diary.other.short'),
    ]
      .filter(Boolean)
      .join(' · ');
}

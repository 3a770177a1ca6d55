import { useTranslation } from 'react-i18next';
import type { DiaryEntry } from '@shared/diary/entry';
import { formatFor } from '@shared/format';
import { useFormat } from '../../hooks';

/** "8 h 00 – 18 h 00 · pause 30 min", as the clocks showed where it was worked. */
export function useShiftText(): (entry: DiaryEntry) => string {
  const { t } = useTranslation();
  const format = formatFor(useFormat().language, 'UTC');
  return ({ date, start, end, breakMinutes }) => {
    const times = [start, end].map((time) => format.time(`${date}T${time}Z`)).join(' – ');
    return breakMinutes > 0
      ? t('diary.withBreak', { times, pause: format.duration(breakMinutes) })
      : times;
  };
}

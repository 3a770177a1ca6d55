import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalised } from '@shared/format';
import type { Day } from '@shared/time';
import { excessesOf, type Maxima } from '@shared/work/wages/maxima';
import { Callout } from '../../../components';
import { useFormat } from '../../../hooks';

/** Flags the days of one week, and the week itself, that pass the legal maximum. */
export function MaximaNotice({
  days,
  maxima,
}: {
  days: { date: Day; minutes: number }[];
  maxima: Maxima;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sentences = excessesOf(days, maxima).map(({ date, minutes, maxMinutes }) => {
    const figures = { hours: format.duration(minutes), max: format.duration(maxMinutes) };
    return date
      ? t('wages.maxima.day', { ...figures, day: capitalised(format.pattern(date, 'EEEE')) })
      : t('wages.maxima.week', figures);
  });
  return sentences.length > 0 && <Callout mood="warning" text={sentences.join('\n')} />;
}

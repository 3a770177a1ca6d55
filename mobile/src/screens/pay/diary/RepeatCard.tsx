import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { repeatOf, type DiaryEntry } from '@shared/pay/diary/entry';
import { shiftDay } from '@shared/time';
import { Button, Card, Summary, Text } from '../../../components';
import { noteShift } from '../../../data/diaryDrafts';
import { useFormat, useNow, useToday } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';
import { useShiftText } from './useShiftText';

/** Notes the latest shift again, in one tap. */
export function RepeatCard({ entries }: { entries: DiaryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const now = useNow();
  const shiftText = useShiftText();
  const [latest] = entries;
  const repeat = latest && repeatOf(latest, format.timeZone, now);
  if (!latest || !repeat) return <Text variant="secondary">{t('diary.private')}</Text>;

  const label =
    latest.date === shiftDay(today, -1)
      ? t('diary.sameAsYesterday')
      : t('diary.sameAs', { day: format.pattern(latest.date, 'EEEE') });

  function note(entry: DiaryEntry): void {
    noteShift(entry);
    confirmDone(t('diary.noted', { hours: format.duration(entry.minutes) }));
  }

  return (
    <Card>
      <Summary
        icon="today"
        title={t(repeat.date === today ? 'common.today' : 'diary.lastNight')}
        subtitle={shiftText(repeat)}
      />
      <Button kind="outlined" icon="repeat" label={label} onPress={() => note(repeat)} />
    </Card>
  );
}

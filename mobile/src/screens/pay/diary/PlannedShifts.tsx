import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DiaryEntry } from '@shared/pay/diary/entry';
import { Button, Card, Section, Summary } from '../../../components';
import { draftKeyOf, noteShift } from '../../../data/diaryDrafts';
import { useFormat } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';
import { useShiftWording } from '../../work/shifts/useShiftWording';

/** Notes a planned shift as worked, in one tap. */
export function PlannedShifts({ shifts }: { shifts: DiaryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, hours } = useShiftWording();
  if (shifts.length === 0) return null;

  function confirm(shift: DiaryEntry): void {
    noteShift(shift);
    confirmDone(t('diary.noted', { hours: format.duration(shift.minutes) }));
  }

  return (
    <Section title={t('diary.planned.title')}>
      {shifts.map((shift) => (
        <Card key={draftKeyOf(shift)}>
          <Summary icon="today" title={day(shift.date)} subtitle={hours(shift)}>
            <Button
              kind="outlined"
              label={t('diary.planned.confirm')}
              aria-label={`${t('diary.planned.confirm')}, ${day(shift.date)} ${hours(shift)}`}
              onPress={() => confirm(shift)}
            />
          </Summary>
        </Card>
      ))}
    </Section>
  );
}

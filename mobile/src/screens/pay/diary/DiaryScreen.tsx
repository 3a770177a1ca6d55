import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@shared/lists';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { mondayOf } from '@shared/time';
import { Button, EmptyState, ListScreen } from '../../../components';
import { useDrafts, withDrafts } from '../../../data/diaryDrafts';
import { usePages, useToday } from '../../../hooks';
import { DiaryWeek } from './DiaryWeek';
import { RepeatCard } from './RepeatCard';
import { ShiftSheet, type OpenedDay } from './ShiftSheet';

export function DiaryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const read = usePages(diaryRoutes.list, {});
  const entries = withDrafts(read.data ?? [], useDrafts());
  const [opened, open] = useState<OpenedDay | null>(null);

  const weeks = [...groupBy(entries, ({ date }) => mondayOf(date))].map(([id, days]) => ({
    id,
    days,
  }));
  // The oldest week may go on in the next page, and its total would be wrong.
  const whole = read.hasMore ? weeks.slice(0, -1) : weeks;

  return (
    <>
      <ListScreen
        read={{ ...read, data: read.data || entries.length > 0 ? whole : undefined }}
        offlineText={t('diary.offline')}
        header={<RepeatCard entries={entries} />}
        row={({ id, days }) => (
          <DiaryWeek
            weekStart={id}
            entries={days}
            onEdit={(date) => open({ date, isEntry: true })}
          />
        )}
        empty={
          <EmptyState icon="create" title={t('diary.empty.title')} body={t('diary.empty.body')} />
        }
        footer={
          <Button
            grow
            icon="add"
            label={t('diary.note')}
            onPress={() => open({ date: today, isEntry: false })}
          />
        }
      />
      <ShiftSheet
        opened={opened}
        entries={entries}
        unreadBefore={read.hasMore ? read.data?.at(-1)?.date : undefined}
        onClose={() => open(null)}
      />
    </>
  );
}

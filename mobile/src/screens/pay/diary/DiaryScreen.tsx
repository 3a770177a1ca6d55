import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@shared/lists';
import { mondayOf } from '@shared/time';
import { Button, EmptyState, ListScreen } from '../../../components';
import { DiaryWeek } from './DiaryWeek';
import { PlannedShifts } from './PlannedShifts';
import { RepeatCard } from './RepeatCard';
import { ShiftSheet, type Opened } from './ShiftSheet';
import { useDiary } from './useDiary';

export function DiaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { read, entries, toConfirm } = useDiary();
  const [opened, open] = useState<Opened | null>(null);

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
        header={
          toConfirm.length > 0 ? (
            <PlannedShifts shifts={toConfirm} />
          ) : (
            <RepeatCard entries={entries} />
          )
        }
        row={({ id, days }) => <DiaryWeek weekStart={id} entries={days} onEdit={open} />}
        empty={
          <EmptyState icon="create" title={t('diary.empty.title')} body={t('diary.empty.body')} />
        }
        footer={<Button grow icon="add" label={t('diary.note')} onPress={() => open('new')} />}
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

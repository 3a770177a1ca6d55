import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, type Day } from '@shared/time';
import type { CalendarEntry } from '@shared/work/availability/calendar';
import { availabilityRoutes } from '@shared/work/availability/routes';
import { Badge, Button, MenuRow, MonthStepper, ReadScreen, Text } from '../../../components';
import { useFormat, useRead, useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { MARKS } from './marks';
import { MonthCalendar } from './MonthCalendar';
import { OlderRanges } from './OlderRanges';
import { RangeSheet, type RangeDraft } from './RangeSheet';

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [firstDay, setFirstDay] = useState<Day | null>(null);
  const [draft, setDraft] = useState<RangeDraft | null>(null);

  function addUpTo(day: Day): void {
    const [from = day, to = day] = [firstDay ?? day, day].sort();
    setDraft({ id: null, kind: 'available', from, to });
    setFirstDay(null);
  }

  function open({ id, kind, from, to }: CalendarEntry): void {
    if (kind === 'assignment') navigation.navigate('Assignment', { id });
    else if (kind === 'leave') navigation.navigate('LeaveRequests');
    else setDraft({ id, kind, from, to });
  }

  return (
    <ReadScreen
      read={useRead(availabilityRoutes.calendar, {})}
      footer={() => (
        <Button
          grow
          icon="add"
          label={t('availability.add')}
          onPress={() => addUpTo(firstDay ?? today)}
        />
      )}
    >
      {({ from, entries }) => (
        <>
          <MonthStepper month={month} min={monthOf(from)} onChange={setMonth} />
          <MonthCalendar
            month={month}
            entries={entries}
            today={today}
            selected={firstDay}
            onSelect={firstDay ? addUpTo : setFirstDay}
          />
          <Text variant="secondary" aria-live="polite">
            {firstDay
              ? t('availability.tapLast', { date: format.weekdayDate(firstDay) })
              : t('availability.tapFirst')}
          </Text>
          {entries
            .filter((entry) => monthOf(entry.from) <= month && month <= monthOf(entry.to))
            .map((entry) => (
              <MenuRow
                key={entry.id}
                icon={MARKS[entry.kind].icon}
                title={entry.title ?? t(`availability.kinds.${entry.kind}`)}
                subtitle={format.range(entry)}
                onPress={() => open(entry)}
              >
                {entry.pending && <Badge mood="warning" label={t('leave.statuses.pending')} />}
              </MenuRow>
            ))}
          <OlderRanges before={from} onOpen={setDraft} />
          {draft && <RangeSheet draft={draft} onClose={() => setDraft(null)} />}
        </>
      )}
    </ReadScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { daysFromTo, mondayOf, shiftDay, type Month } from '@shared/time';
import { CALENDAR_KINDS } from '@shared/work/availability/calendar';
import { Column, Icon, Row, Text } from '../../../components';
import { useFormat, useToday } from '../../../hooks';
import { SPACE } from '../../../theme';
import { CalendarDay, DaysContext, type Days } from './CalendarDay';
import { MARKS } from './marks';

const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export function MonthCalendar({ month, ...days }: Days & { month: Month }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <DaysContext value={days}>
        {/* A new one for each month: told to change, it would announce the month in English. */}
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={CalendarDay}
          theme={BARE}
          style={styles.calendar}
        />
      </DaysContext>
      <Row wrap spread>
        {CALENDAR_KINDS.map((kind) => (
          <Row key={kind} gap="xs">
            <Icon name={MARKS[kind].icon} size={14} ink={MARKS[kind].mood} />
            <Text variant="caption" ink={MARKS[kind].mood}>
              {t(`availability.kinds.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

function Weekdays(): ReactNode {
  const format = useFormat();
  const monday = mondayOf(useToday());
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {daysFromTo(monday, shiftDay(monday, 6)).map((day) => (
        <Text key={day} grow center variant="caption">
          {format.pattern(day, 'EEEEE')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: SPACE.xs },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CALENDAR_KINDS } from '@shared/availability/calendar';
import {
  daysFromTo,
  mondayOf,
  monthOf,
  monthRange,
  shiftDay,
  type Day,
  type Month,
} from '@shared/time';
import { Column, Icon, Row, Text } from '../../components';
import { useFormat } from '../../hooks';
import { SPACE } from '../../theme';
import { CalendarDay, type Days } from './CalendarDay';
import { MARKS } from './marks';

const weekFrom = (monday: Day): Day[] => daysFromTo(monday, shiftDay(monday, 6));

export function MonthCalendar({ month, ...days }: Days & { month: Month }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = monthRange(month);
  const mondays = [...new Set(daysFromTo(from, to).map(mondayOf))];
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="none" style={styles.weekdays}>
          {weekFrom(mondayOf(from)).map((day) => (
            <Text key={day} center variant="caption" style={styles.cell}>
              {format.pattern(day, 'EEEEE')}
            </Text>
          ))}
        </Row>
        {mondays.map((monday) => (
          <Row key={monday} top gap="none">
            {weekFrom(monday).map((day) => (
              <View key={day} style={styles.cell}>
                {monthOf(day) === month && <CalendarDay day={day} {...days} />}
              </View>
            ))}
          </Row>
        ))}
      </View>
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

const styles = StyleSheet.create({
  cell: { flex: 1 },
  weekdays: { paddingBottom: SPACE.xs },
});

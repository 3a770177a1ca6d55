import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumOf } from '@shared/lists';
import { daysOfWeek, minutesOn } from '@shared/pay/statements/rules';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import { BarChart, Card, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';

/** A lighter week keeps this scale, so that two hours do not look like a full day. */
const FULL_DAY_MINUTES = 8 * 60;

export function WeekChart({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekStart, days, earnings, differences, dispute } = statement;
  const paid = days.map(({ date, minutes, holidayMinutes }) => ({
    date,
    minutes: minutes + (holidayMinutes ?? 0),
  }));
  const peak = Math.max(FULL_DAY_MINUTES, ...paid.map((day) => day.minutes));
  const marked = [...differences, ...(dispute?.status === 'open' ? dispute.days : [])].map(
    ({ date }) => date,
  );
  const nightMinutes = sumOf(days, (day) => day.nightMinutes ?? 0);
  const among = earnings.lines
    .filter((line) => line.overtimePercent > 0 || line.holiday)
    .map(({ minutes, overtimePercent, holiday }) =>
      t(holiday ? 'wages.lines.holiday' : 'wages.lines.overtime', {
        hours: format.duration(minutes),
        percent: format.number(overtimePercent, 2),
      }),
    );
  if (nightMinutes > 0)
    among.push(t('statements.atNight', { hours: format.duration(nightMinutes) }));
  const bars = daysOfWeek(weekStart).map((date) => {
    const minutes = minutesOn(paid, date);
    return {
      value: minutes,
      initial: format.pattern(date, 'EEEEE'),
      spoken: `${format.weekdayDate(date)}, ${format.duration(minutes)}`,
      // Seven times "7 h 30" would not fit a narrow phone.
      figure: format.duration(minutes).replace(/\sh\s/, 'h'),
      marked: marked.includes(date),
    };
  });

  return (
    <Card>
      <Row wrap style={styles.total}>
        <Text variant="figure">{format.duration(earnings.minutes)}</Text>
        {among.length > 0 && (
          <Text variant="secondary">{t('statements.including', { hours: among.join(', ') })}</Text>
        )}
      </Row>
      <BarChart bars={bars} peak={peak} />
    </Card>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'baseline', rowGap: 0 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const peak = Math.max(FULL_DAY_MINUTES, ...days.map((day) => day.minutes));
  const marked = [...differences, ...(dispute?.status === 'open' ? dispute.days : [])].map(
    ({ date }) => date,
  );
  const overtime = earnings.lines
    .filter((line) => line.overtimePercent > 0)
    .map(({ minutes, overtimePercent }) =>
      t('wages.lines.overtime', {
        hours: format.duration(minutes),
        percent: format.number(overtimePercent, 2),
      }),
    );
  const bars = daysOfWeek(weekStart).map((date) => {
    const minutes = minutesOn(days, date);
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
        {overtime.length > 0 && (
          <Text variant="secondary">
            {t('statements.including', { overtime: overtime.join(', ') })}
          </Text>
        )}
      </Row>
      <BarChart bars={bars} peak={peak} />
    </Card>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'baseline', rowGap: 0 } });

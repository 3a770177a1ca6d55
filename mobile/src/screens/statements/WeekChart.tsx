import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysOfWeek, minutesOn } from '@shared/statements/rules';
import type { ReviewedStatement } from '@shared/statements/statement';
import { Card, Column, Row, Text } from '../../components';
import { useFormat } from '../../hooks';
import { RADIUS, themedStyles } from '../../theme';

const BAR_HEIGHT = 72;
/** A lighter week keeps this scale, so that two hours do not look like a full day. */
const FULL_DAY_MINUTES = 8 * 60;

export function WeekChart({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { weekStart, days, earnings, differences, dispute } = statement;
  const scale = BAR_HEIGHT / Math.max(FULL_DAY_MINUTES, ...days.map((day) => day.minutes));
  const marked = [...differences, ...(dispute?.status === 'open' ? dispute.days : [])].map(
    ({ date }) => date,
  );
  const overtime = earnings.lines
    .filter((line) => line.overtimePercent > 0)
    .map(({ minutes, overtimePercent }) =>
      t('pay.lines.overtime', {
        hours: format.duration(minutes),
        percent: format.number(overtimePercent, 2),
      }),
    );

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
      <Row gap="none" style={styles.days}>
        {daysOfWeek(weekStart).map((date) => {
          const minutes = minutesOn(days, date);
          const isMarked = marked.includes(date);
          const height = Math.max(isMarked ? 4 : 1, minutes * scale);
          return (
            <Column
              key={date}
              grow
              gap="xs"
              accessible
              role="img"
              aria-label={`${format.weekdayDate(date)}, ${format.duration(minutes)}`}
              style={styles.day}
            >
              {(minutes > 0 || isMarked) && (
                <Text center variant="caption" ink={isMarked ? 'warning' : 'text'}>
                  {/* Seven times "7 h 30" would not fit a narrow phone. */}
                  {format.duration(minutes).replace(/\sh\s/, 'h')}
                </Text>
              )}
              <View style={[styles.bar, isMarked && styles.marked, { height }]} />
              <Text variant="secondary">{format.pattern(date, 'EEEEE')}</Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  total: { alignItems: 'baseline', rowGap: 0 },
  days: { alignItems: 'flex-end' },
  day: { alignItems: 'center' },
  bar: { width: 26, borderRadius: RADIUS.badge, backgroundColor: theme.accent },
  marked: { backgroundColor: theme.highlight },
}));

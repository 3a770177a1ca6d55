import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumOf } from '@shared/lists';
import type { Month } from '@shared/time';
import { BarChart, Card, Column, Divider, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';

interface Props {
  title: string;
  /** A month's amounts, in cents, are stacked. */
  months: { month: Month; amounts: number[] }[];
}

/** A bar for each month, under a line at the highest. */
export function MonthsChart({ title, months }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const bars = months.map(({ month, amounts }) => ({
    value: sumOf(amounts, (cents) => cents),
    parts: amounts.length > 1 ? amounts : undefined,
    initial: format.pattern(`${month}-01`, 'LLLLL'),
    spoken: `${format.month(month)}, ${amounts.map(format.money).join(' + ') || format.money(0)}`,
  }));
  const peak = Math.max(0, ...bars.map(({ value }) => value));
  return (
    <Card>
      <Row spread wrap>
        <Text variant="secondary">{title}</Text>
        <Text variant="caption">{t('wages.peak', { amount: format.money(peak) })}</Text>
      </Row>
      <Column gap="none">
        <Divider />
        <BarChart bars={bars} peak={peak} />
      </Column>
    </Card>
  );
}

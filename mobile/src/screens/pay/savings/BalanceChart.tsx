import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthBalance } from '@shared/pay/savings/movement';
import { BarChart, Card, Column, Divider, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';

/** A bar for the balance at the end of each month, under a line at the highest. */
export function BalanceChart({ history }: { history: MonthBalance[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const peak = Math.max(0, ...history.map(({ amountCents }) => amountCents));
  const bars = history.map(({ month, amountCents }) => ({
    value: amountCents,
    initial: format.pattern(`${month}-01`, 'LLLLL'),
    spoken: `${format.month(month)}, ${format.money(amountCents)}`,
  }));
  return (
    <Card>
      <Row spread wrap>
        <Text variant="secondary">{t('savings.chart')}</Text>
        <Text variant="caption">{t('savings.peak', { amount: format.money(peak) })}</Text>
      </Row>
      <Column gap="none">
        <Divider />
        <BarChart bars={bars} peak={peak} />
      </Column>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthBalance } from '@shared/pay/savings/movement';
import { MonthsChart } from '../../work/wages/MonthsChart';

/** The balance at the end of each month. */
export function BalanceChart({ history }: { history: MonthBalance[] }): ReactNode {
  const { t } = useTranslation();
  const months = history.map(({ month, amountCents }) => ({ month, amounts: [amountCents] }));
  return <MonthsChart title={t('savings.chart')} months={months} />;
}

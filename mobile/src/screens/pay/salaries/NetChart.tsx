import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MONTHS_CHARTED, type ChartedSalary } from '@shared/pay/check/salaryRoutes';
import { shiftMonth } from '@shared/time';
import { MonthsChart } from '../../work/wages/MonthsChart';

/** Twelve months of net pay, up to the latest salary. A month's bar has a block for each salary. */
export function NetChart({ year }: { year: ChartedSalary[] }): ReactNode {
  const { t } = useTranslation();
  const latest = year.at(-1);
  if (!latest) return null;
  const months = Array.from({ length: MONTHS_CHARTED }, (_, index) => {
    const month = shiftMonth(latest.period, index + 1 - MONTHS_CHARTED);
    return {
      month,
      amounts: year.filter(({ period }) => period === month).map(({ netCents }) => netCents),
    };
  });
  return <MonthsChart title={t('salaries.chart')} months={months} />;
}

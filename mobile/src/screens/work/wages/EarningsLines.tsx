import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Earnings, HoursLine } from '@shared/work/wages/calculation';
import { Divider, FigureLine, Text } from '../../../components';
import { useFormat } from '../../../hooks';

/** The pay calculation, line by line, for the inside of a card. */
export function EarningsLines({ earnings }: { earnings: Earnings }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [rate, ...otherRates] = new Set(earnings.lines.map((line) => line.hourlyRateCents));
  const oneRate = rate !== undefined && otherRates.length === 0;

  function labelOf({ minutes, overtimePercent, hourlyRateCents, holiday }: HoursLine): string {
    const worked = overtimePercent > 0 ? 'overtime' : 'plain';
    const label = t(`wages.lines.${holiday ? 'holiday' : worked}`, {
      hours: format.duration(minutes),
      percent: format.number(overtimePercent, 2),
    });
    return oneRate ? label : `${label} (${format.exactMoney(hourlyRateCents)})`;
  }

  return (
    <>
      <Text variant="secondary">
        {oneRate ? t('wages.estimateAt', { rate: format.exactMoney(rate) }) : t('wages.estimate')}
      </Text>
      {earnings.lines.map((line) => (
        <FigureLine
          key={labelOf(line)}
          label={labelOf(line)}
          value={format.exactMoney(line.cents)}
        />
      ))}
      {earnings.extras
        .filter(({ kind }) => kind !== 'expense')
        .map(({ label, kind, cents }) => (
          <FigureLine key={kind + label} label={label} value={format.exactMoney(cents)} />
        ))}
      {(['ifm', 'iccp'] as const)
        .filter((name) => earnings[`${name}Percent`] > 0)
        .map((name) => (
          <FigureLine
            key={name}
            label={t(`wages.lines.${name}`, {
              percent: format.number(earnings[`${name}Percent`], 2),
            })}
            value={format.exactMoney(earnings[`${name}Cents`])}
          />
        ))}
      <Divider />
      <FigureLine
        total
        label={t('wages.lines.total')}
        value={format.exactMoney(earnings.totalCents)}
      />
      {earnings.extras
        .filter(({ kind }) => kind === 'expense')
        .map(({ label, cents }) => (
          <FigureLine
            key={label}
            label={t('wages.lines.expense', { label })}
            value={format.exactMoney(cents)}
          />
        ))}
    </>
  );
}

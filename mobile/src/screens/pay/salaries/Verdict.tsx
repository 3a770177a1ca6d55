import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALLOWANCE_LINES, type SalaryCheck } from '@shared/pay/check/figures';
import { Badge, Callout } from '../../../components';
import { useFormat } from '../../../hooks';

const MOODS = { right: 'success', short: 'warning', madeUp: 'info', partial: 'neutral' } as const;

export function VerdictBadge({ check: { verdict } }: { check: SalaryCheck }): ReactNode {
  const { t } = useTranslation();
  return <Badge mood={MOODS[verdict]} label={t(`salaries.verdict.${verdict}`)} />;
}

export function VerdictCallout({ check }: { check: SalaryCheck }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = useShortfallReasons(check);
  const { verdict, shortfallCents } = check;
  if (verdict !== 'short')
    return <Callout mood={MOODS[verdict]} text={t(`salaries.explained.${verdict}`)} />;
  return (
    <Callout
      mood={MOODS.short}
      title={t('salaries.short.title', { amount: format.exactMoney(shortfallCents) })}
      text={reasons.join('\n')}
    />
  );
}

/** A shortfall in plain words, for the screen and for the query alike. */
export function useShortfallReasons(check: SalaryCheck | null): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  if (!check) return [];
  const { expected, paid, missing } = check;
  const hours = t(missing.minutes > 0 ? 'salaries.short.hours' : 'salaries.short.rate', {
    stated: format.duration(expected.minutes),
    paid: format.duration(paid.minutes),
    hours: format.duration(missing.minutes),
    amount: format.exactMoney(missing.grossCents),
  });
  return [
    ...(missing.grossCents > 0 ? [hours] : []),
    ...ALLOWANCE_LINES.filter((line) => missing[line] > 0).map((line) =>
      t(`salaries.short.${line}`, { amount: format.exactMoney(missing[line]) }),
    ),
  ];
}

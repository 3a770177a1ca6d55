import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { afterAdvance, type NextPay } from '@shared/pay/check/nextPay';
import { Card, Divider, FigureLine, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { NetFigure } from '../../work/wages/NetFigure';

interface Props {
  estimate: NextPay;
  /** In the advance form, the amount that is being asked for. */
  advanceCents?: number;
}

export function NextPayCard({ estimate, advanceCents }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { period, expectedOn, minutes, grossCents, premiumsCents, allowancesCents, netCents } =
    estimate;
  const when = expectedOn
    ? t('check.next.around', { date: format.dayAndMonth(expectedOn) })
    : t('check.next.for', { month: format.month(period) });
  const basis =
    advanceCents === undefined
      ? t('check.next.grossSoFar', { amount: format.exactMoney(grossCents) })
      : t(advanceCents > 0 ? 'check.next.afterThis' : 'check.next.beforeThis');

  function line(label: string, cents: number): ReactNode {
    return cents !== 0 && <FigureLine label={label} value={format.exactMoney(cents)} />;
  }

  return (
    <Card>
      <Text variant="title">{when}</Text>
      <NetFigure netCents={afterAdvance(netCents, advanceCents ?? 0)} label={basis}>
        <Divider />
        {line(
          t('check.next.soFar', { hours: format.duration(minutes) }),
          grossCents - premiumsCents - allowancesCents,
        )}
        {line(t('check.next.premiums'), premiumsCents)}
        {line(t('check.next.allowances'), allowancesCents)}
        <FigureLine total label={t('wages.lines.total')} value={format.exactMoney(grossCents)} />
        {line(t('check.next.contributions'), -estimate.deductionsCents)}
        {line(t('check.next.expenses'), estimate.expensesCents)}
        {line(t('check.next.advances'), -estimate.advancesCents)}
        {line(t('check.next.thisAdvance'), -(advanceCents ?? 0))}
        <Text variant="caption">{t('check.next.caveat')}</Text>
      </NetFigure>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { afterAdvance, type NextPay } from '@shared/pay/nextPay';
import { Card, Divider, FigureLine, Text } from '../../components';
import { useFormat } from '../../hooks';

interface Props {
  nextPay: NextPay;
  /** An advance that is being asked for. */
  advanceCents?: number;
}

export function NextPayCard({ nextPay, advanceCents = 0 }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    period,
    expectedOn,
    minutes,
    grossCents,
    allowancesCents,
    advancesCents,
    afterAdvancesCents,
  } = nextPay;
  return (
    <Card>
      <Text variant="title">
        {expectedOn
          ? t('pay.next.around', { date: format.dayAndMonth(expectedOn) })
          : t('pay.next.for', { month: format.month(period) })}
      </Text>
      <FigureLine
        label={t('pay.next.soFar', { hours: format.duration(minutes) })}
        value={format.exactMoney(grossCents - allowancesCents)}
      />
      {allowancesCents > 0 && (
        <FigureLine label={t('pay.next.allowances')} value={format.exactMoney(allowancesCents)} />
      )}
      {advancesCents > 0 && (
        <FigureLine label={t('pay.next.advances')} value={format.exactMoney(-advancesCents)} />
      )}
      {advanceCents > 0 && (
        <FigureLine label={t('pay.next.thisAdvance')} value={format.exactMoney(-advanceCents)} />
      )}
      {advancesCents + advanceCents > 0 && (
        <>
          <Divider />
          <FigureLine
            total
            label={t(advanceCents > 0 ? 'pay.next.afterThis' : 'pay.next.left')}
            value={format.exactMoney(afterAdvance(afterAdvancesCents, advanceCents))}
          />
        </>
      )}
      <Text variant="caption">{t('pay.next.gross')}</Text>
    </Card>
  );
}

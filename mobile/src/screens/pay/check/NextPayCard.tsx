import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { afterAdvance, type NextPay } from '@shared/pay/check/nextPay';
import { Card, Divider, FigureLine, Text } from '../../../components';
import { useFormat } from '../../../hooks';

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
          ? t('check.next.around', { date: format.dayAndMonth(expectedOn) })
          : t('check.next.for', { month: format.month(period) })}
      </Text>
      <FigureLine
        label={t('check.next.soFar', { hours: format.duration(minutes) })}
        value={format.exactMoney(grossCents - allowancesCents)}
      />
      {allowancesCents > 0 && (
        <FigureLine label={t('check.next.allowances')} value={format.exactMoney(allowancesCents)} />
      )}
      {advancesCents > 0 && (
        <FigureLine label={t('check.next.advances')} value={format.exactMoney(-advancesCents)} />
      )}
      {advanceCents > 0 && (
        <FigureLine label={t('check.next.thisAdvance')} value={format.exactMoney(-advanceCents)} />
      )}
      {advancesCents + advanceCents > 0 && (
        <>
          <Divider />
          <FigureLine
            total
            label={t(advanceCents > 0 ? 'check.next.afterThis' : 'check.next.left')}
            value={format.exactMoney(afterAdvance(afterAdvancesCents, advanceCents))}
          />
        </>
      )}
      <Text variant="caption">{t('check.next.gross')}</Text>
    </Card>
  );
}

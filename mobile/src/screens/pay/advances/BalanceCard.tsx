import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdvanceBalance } from '@shared/pay/advances/advance';
import { advanceRefusals } from '@shared/pay/advances/refusals';
import { Callout, Card, Divider, Figure, FigureLine } from '../../../components';
import { useFormat } from '../../../hooks';

/** What is available, how it is made up and, if nothing can be asked for, why. */
export function BalanceCard({ balance }: { balance: AdvanceBalance }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const open = (['paid', 'approved', 'requested'] as const).filter(
    (status) => balance[`${status}Cents`] > 0,
  );

  function obstacle(): string | null {
    if (balance.requestedCents > 0)
      return advanceRefusals.advance_already_requested().worded(format);
    if (balance.ceilingCents === 0) return t('advances.noCeiling');
    return balance.availableCents === 0 ? t('advances.exhausted') : null;
  }
  const why = obstacle();

  return (
    <>
      <Card>
        <Figure value={format.money(balance.availableCents)} label={t('advances.available')} />
        <Divider />
        <FigureLine label={t('advances.ceiling')} value={format.exactMoney(balance.ceilingCents)} />
        {open.map((status) => (
          <FigureLine
            key={status}
            label={t(`advances.open.${status}`)}
            value={format.exactMoney(-balance[`${status}Cents`])}
          />
        ))}
      </Card>
      {why && <Callout mood="info" text={why} />}
    </>
  );
}

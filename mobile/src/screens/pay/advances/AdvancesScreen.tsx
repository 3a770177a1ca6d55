import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkAdvance } from '@shared/pay/advances/advance';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { payRoutes } from '@shared/pay/check/routes';
import { Button, Callout, EmptyState, ListScreen, Section } from '../../../components';
import { useFormat, usePages, useRead } from '../../../hooks';
import { NextPayCard } from '../check/NextPayCard';
import { AmountSheet } from './AmountSheet';
import { BalanceCard } from './BalanceCard';
import { RequestCard } from './RequestCard';

export function AdvancesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = usePages(advanceRoutes.list, {});
  const { nextPay, estimate } = useRead(payRoutes.nextPay, {}).data ?? {};
  const [asking, setAsking] = useState(false);
  const balance = read.firstPage?.balance;
  const blocked = !balance || balance.requestedCents > 0 || balance.availableCents === 0;

  return (
    <>
      <ListScreen
        read={read}
        header={
          balance && (
            <>
              <BalanceCard balance={balance} />
              {Boolean(read.data?.length) && <Section title={t('advances.history')} />}
            </>
          )
        }
        row={(advance) => <RequestCard kind="advances" request={advance} />}
        empty={
          <EmptyState
            icon="cash"
            title={t('advances.empty.title')}
            body={t('advances.empty.body')}
          />
        }
        footer={
          <Button
            grow
            label={t('advances.ask')}
            disabled={blocked}
            onPress={() => setAsking(true)}
          />
        }
      />
      {balance && (
        <AmountSheet
          visible={asking}
          title={t('advances.ask')}
          hint={t('advances.upTo', { amount: format.money(balance.availableCents) })}
          route={advanceRoutes.request}
          check={(amountCents) => checkAdvance(amountCents, balance)}
          preview={(amountCents) => (
            <>
              {nextPay?.salaryId && nextPay.expectedOn && (
                <Callout
                  mood="info"
                  text={t('advances.salarySent', {
                    amount: format.exactMoney(nextPay.netCents),
                    date: format.dayAndMonth(nextPay.expectedOn),
                  })}
                />
              )}
              {estimate && <NextPayCard estimate={estimate} advanceCents={amountCents} />}
            </>
          )}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

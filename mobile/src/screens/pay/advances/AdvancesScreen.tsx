import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { payRoutes } from '@shared/pay/check/routes';
import { Button, EmptyState, ListScreen, Section } from '../../../components';
import { usePages, useRead } from '../../../hooks';
import { AdvanceCard } from './AdvanceCard';
import { AdvanceSheet } from './AdvanceSheet';
import { BalanceCard } from './BalanceCard';

export function AdvancesScreen(): ReactNode {
  const { t } = useTranslation();
  const read = usePages(advanceRoutes.list, {});
  const estimate = useRead(payRoutes.nextPay, {}).data?.estimate ?? null;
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
        row={(advance) => <AdvanceCard advance={advance} />}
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
        <AdvanceSheet
          visible={asking}
          balance={balance}
          estimate={estimate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import { checkWithdrawal } from '@shared/pay/withdrawals/withdrawal';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Figure,
  FigureLine,
  ListScreen,
  Section,
  Text,
} from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import { AmountSheet } from '../advances/AmountSheet';
import { RequestCard } from '../advances/RequestCard';

export function WithdrawalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { money, exactMoney } = useFormat();
  const read = usePages(withdrawalRoutes.list, {});
  const [asking, setAsking] = useState(false);
  const { availableCents = 0, openCents = 0 } = read.firstPage ?? {};

  return (
    <>
      <ListScreen
        read={read}
        header={
          read.firstPage && (
            <>
              <Card>
                <Figure value={money(availableCents)} label={t('withdrawals.available')} />
                <Divider />
                {openCents > 0 && (
                  <FigureLine label={t('withdrawals.waiting')} value={exactMoney(openCents)} />
                )}
                <Text variant="secondary">{t('withdrawals.gross')}</Text>
              </Card>
              {Boolean(read.data?.length) && <Section title={t('advances.history')} />}
            </>
          )
        }
        row={(withdrawal) => <RequestCard kind="withdrawals" request={withdrawal} />}
        empty={
          <EmptyState
            icon="wallet"
            title={t('withdrawals.empty.title')}
            body={t('withdrawals.empty.body')}
          />
        }
        footer={
          <Button
            grow
            label={t('withdrawals.ask')}
            disabled={availableCents === 0}
            onPress={() => setAsking(true)}
          />
        }
      />
      <AmountSheet
        visible={asking}
        title={t('withdrawals.ask')}
        hint={t('withdrawals.upTo', { amount: money(availableCents) })}
        route={withdrawalRoutes.request}
        check={(amountCents) => checkWithdrawal(amountCents, availableCents)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

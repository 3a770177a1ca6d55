import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { savingsRoutes } from '@shared/pay/savings/routes';
import {
  Button,
  EmptyState,
  FigureTile,
  FigureTiles,
  ListScreen,
  Section,
} from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { BalanceChart } from './BalanceChart';
import { MovementCard } from './MovementCard';

export function SavingsScreen({ navigation }: ScreenProps<'Savings'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = usePages(savingsRoutes.list, {});
  const account = read.firstPage;
  return (
    <ListScreen
      read={read}
      header={
        account && (
          <>
            <FigureTiles>
              <FigureTile
                label={t('savings.hours')}
                value={format.duration(account.balance.minutes)}
              />
              <FigureTile
                label={t('savings.euros')}
                value={format.money(account.balance.amountCents)}
              />
            </FigureTiles>
            {account.items.length > 0 && (
              <>
                <BalanceChart history={account.history} />
                <Section title={t('savings.movements')} />
              </>
            )}
          </>
        )
      }
      row={(movement) => <MovementCard movement={movement} />}
      footer={
        Boolean(read.data?.length) && (
          <Button
            grow
            label={t('withdrawals.open')}
            onPress={() => navigation.navigate('Withdrawals')}
          />
        )
      }
      empty={
        <EmptyState
          icon="wallet"
          title={t('savings.empty.title')}
          body={t('savings.empty.body')}
          action={{
            label: t('savings.empty.action'),
            onPress: () => navigation.navigate('Allowances'),
          }}
        />
      }
    />
  );
}

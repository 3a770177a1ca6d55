import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { contractRoutes } from '@shared/contracts/routes';
import { dayIn } from '@shared/time';
import { Card, EmptyState, ListScreen, Text } from '../../components';
import { useFormat, usePages } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { ContractHeading } from './ContractHeading';

export function ContractsScreen({ navigation }: ScreenProps<'Contracts'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      read={usePages(contractRoutes.list, {})}
      row={(contract) => (
        <Card onPress={() => navigation.navigate('Contract', { id: contract.id })}>
          <ContractHeading contract={contract} />
          <Text>
            {format.range({
              from: dayIn(format.timeZone, contract.assignment.startAt),
              to: contract.assignment.endAt,
            })}
          </Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="create"
          title={t('contracts.empty.title')}
          body={t('contracts.empty.body')}
          action={{
            label: t('contracts.empty.action'),
            onPress: () => navigation.navigate('Proposals'),
          }}
        />
      }
    />
  );
}

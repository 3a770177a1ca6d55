import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { contractRoutes } from '@shared/work/contracts/routes';
import { Card, EmptyState, ListScreen, Text } from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { datesOf } from '../assignments/wording';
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
          <Text>{datesOf(contract.assignment, format)}</Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="create"
          title={t('contracts.empty.title')}
          body={t('contracts.empty.body')}
          action={{
            label: t('proposals.seeAll'),
            onPress: () => navigation.navigate('Proposals'),
          }}
        />
      }
    />
  );
}

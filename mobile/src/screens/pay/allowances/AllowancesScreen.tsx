import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { EmptyState, ListScreen } from '../../../components';
import { usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { AllowanceCard } from './AllowanceCard';

export function AllowancesScreen({ navigation }: ScreenProps<'Allowances'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      read={usePages(allowanceRoutes.list, {})}
      row={(allowance) => <AllowanceCard allowance={allowance} />}
      empty={
        <EmptyState
          icon="gift"
          title={t('allowances.empty.title')}
          body={t('allowances.empty.body')}
          action={{
            label: t('allowances.empty.action'),
            onPress: () => navigation.navigate('Assignments'),
          }}
        />
      }
    />
  );
}

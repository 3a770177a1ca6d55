import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { payRoutes } from '@shared/pay/check/routes';
import { EmptyState, ListScreen } from '../../../components';
import { usePages } from '../../../hooks';
import { QueryCard } from './QueryCard';

export function QueryList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      read={usePages(payRoutes.listQueries, {})}
      header={header}
      row={(query) => (
        <QueryCard
          query={query}
          onPress={() => navigation.navigate('Salary', { id: query.salaryId })}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles"
          title={t('check.queries.empty.title')}
          body={t('check.queries.empty.body')}
          action={{
            label: t('check.queries.empty.action'),
            onPress: () => navigation.navigate('Activity', { view: 'salaries' }),
          }}
        />
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { widen } from '@shared/hiring/search/search';
import { EmptyState } from '../../../components';
import { editSearch, useSearch } from '../../../data/searches';
import { useFormat } from '../../../hooks';

export function NoResults(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const wider = widen(search);
  const radius = useFormat().distance(wider?.changes.radiusKm ?? search.radiusKm);
  const action = wider && {
    label: t(`search.empty.${wider.what}`, { radius }),
    onPress: () => editSearch(wider.changes),
  };
  return (
    <EmptyState
      icon="search"
      title={t('search.empty.title')}
      body={t('search.empty.body')}
      action={action ?? undefined}
    />
  );
}

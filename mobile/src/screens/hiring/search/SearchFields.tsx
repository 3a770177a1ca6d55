import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wordsOf } from '@shared/hiring/search/search';
import type { Suggestion } from '../../../components';
import {
  editSearch,
  rememberSearch,
  searchAroundPhone,
  usePastSearches,
  useSearch,
} from '../../../data/searches';
import { useFormat } from '../../../hooks';
import { CityField } from '../cities/CityField';
import { ChoiceButton } from './ChoiceButton';
import { KeywordField } from './KeywordField';
import { useCriteriaSummary } from './useCriteriaSummary';

/** What and where. */
export function SearchFields({ onOpenRadius }: { onOpenRadius(): void }): ReactNode {
  const { t } = useTranslation();
  const summaryOf = useCriteriaSummary();
  const search = useSearch();
  const recent = usePastSearches((past) => past.recent);
  const radius = useFormat().distance(search.radiusKm);
  const [typing, setTyping] = useState(false);

  useEffect(() => {
    if (!typing) rememberSearch(search);
  }, [typing, search]);

  const shortcuts = recent.map((past): Suggestion => ({
    icon: 'time-outline',
    label: wordsOf(past),
    detail: summaryOf({ ...past, keywords: '', trades: [] }),
    onPick: () => editSearch(past),
  }));
  const forget: Suggestion = {
    icon: 'trash-outline',
    label: t('search.forgetRecent'),
    onPick: () => usePastSearches.setState({ recent: [] }),
  };

  return (
    <>
      <KeywordField
        hideLabel
        value={search}
        onChange={editSearch}
        shortcuts={recent.length > 0 ? [...shortcuts, forget] : []}
        onToggle={setTyping}
      />
      <CityField
        settledOnly
        withAreas
        hideLabel
        label={t('search.place')}
        value={search}
        onChange={(place) => editSearch({ ...place, locatedAt: null })}
        onLocated={searchAroundPhone}
      >
        {search.lat !== null && (
          <ChoiceButton
            choice={radius}
            label={t('search.radiusIs', { choice: radius })}
            onPress={onOpenRadius}
          />
        )}
      </CityField>
    </>
  );
}

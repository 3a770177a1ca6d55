import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Suggestion } from '../../../components';
import { editSearch, rememberSearch, usePastSearches, useSearch } from '../../../data/searches';
import { useFormat } from '../../../hooks';
import { CityField, type Place } from '../cities/CityField';
import { ChoiceButton } from './ChoiceButton';
import { KeywordField } from './KeywordField';
import { useCriteriaSummary } from './useCriteriaSummary';

/** A name that is still being typed must not set off a search of the whole country. */
function move(place: Place): void {
  if (place.lat !== null || place.location === '') editSearch(place);
}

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
    label: past.keywords,
    detail: summaryOf({ ...past, keywords: '' }),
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
        value={search.keywords}
        onChange={(keywords) => editSearch({ keywords })}
        shortcuts={recent.length > 0 ? [...shortcuts, forget] : []}
        onToggle={setTyping}
      />
      <CityField nearMe hideLabel label={t('search.place')} value={search} onChange={move}>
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

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Column, ListScreen, Skeleton, StaleBanner, Text } from '../../../components';
import { useSearch } from '../../../data/searches';
import { showToast } from '../../../lib/feedback';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { useServices } from '../../../services';
import { SPACE } from '../../../theme';
import { OfferCard } from '../offers/OfferCard';
import { FilterRail } from './FilterRail';
import { NoResults } from './NoResults';
import { ResultsBar } from './ResultsBar';
import { ResultsMap } from './ResultsMap';
import { SearchFields } from './SearchFields';
import { SearchSheets, type SheetName } from './SearchSheets';
import { useCriteriaSummary } from './useCriteriaSummary';
import { useResults } from './useResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useServices();
  const summaryOf = useCriteriaSummary();
  const search = useSearch();
  const results = useResults(search);
  const [mapped, setMapped] = useState(false);
  const [sheet, setSheet] = useState<SheetName | null>(null);

  function fallBackToList(): void {
    setMapped(false);
    showToast('warning', t('search.map.failed'));
  }

  const rail = <FilterRail newToday={results.firstPage?.newToday} onOpen={setSheet} />;
  return (
    <>
      <HeaderOptions>
        {PinMap && (
          <Chip
            icon={mapped ? 'list-outline' : 'map-outline'}
            label={t(mapped ? 'search.map.hide' : 'search.map.show')}
            onPress={() => setMapped(!mapped)}
          />
        )}
      </HeaderOptions>
      {mapped && results.data ? (
        <>
          <Column gap="sm" style={styles.aboveMap}>
            <StaleBanner read={results} offlineText={results.offlineText} />
            <Text variant="label" numberOfLines={1}>
              {summaryOf(search)}
            </Text>
            {rail}
          </Column>
          <ResultsMap results={results} onFail={fallBackToList} />
        </>
      ) : (
        <ListScreen
          read={results}
          offlineText={results.offlineText}
          header={
            <Column gap="sm">
              <SearchFields onOpenRadius={() => setSheet('radius')} />
              {rail}
              <ResultsBar results={results} onOpenSort={() => setSheet('sort')} />
            </Column>
          }
          row={(offer) => <OfferCard offer={offer} />}
          empty={results.provisional && !results.error ? <Skeleton /> : <NoResults />}
        />
      )}
      <SearchSheets open={sheet} results={results} onClose={() => setSheet(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  aboveMap: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Column, ListScreen, Skeleton, StaleBanner, Text } from '../../../components';
import { useSearch } from '../../../data/searches';
import { useVisits } from '../../../data/wishes';
import { showToast } from '../../../lib/feedback';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { useServices } from '../../../services';
import { SPACE } from '../../../theme';
import { OfferCard } from '../offers/OfferCard';
import { FilterRail } from './FilterRail';
import { ForMe } from './ForMe';
import { NoResults } from './NoResults';
import { ResultsBar } from './ResultsBar';
import { ResultsMap } from './ResultsMap';
import { SearchFields } from './SearchFields';
import { SearchSheets, type SheetName } from './SearchSheets';
import { UnderstoodLine } from './UnderstoodLine';
import { useCriteriaSummary } from './useCriteriaSummary';
import { useFreshPosition } from './useFreshPosition';
import { useResults } from './useResults';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { PinMap } = useServices();
  const summaryOf = useCriteriaSummary();
  const search = useSearch();
  const results = useResults(search);
  const [mapped, setMapped] = useState(false);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const lastVisit = useVisits((visits) => visits.last);
  const understood = results.firstPage?.understood;
  useFreshPosition();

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
              {summaryOf(results.answered)}
            </Text>
            {rail}
          </Column>
          <ResultsMap search={results.answered} onFail={fallBackToList} />
        </>
      ) : (
        <ListScreen
          read={results}
          offlineText={results.offlineText}
          header={
            <Column gap="sm">
              <SearchFields onOpenRadius={() => setSheet('radius')} />
              {understood && <UnderstoodLine understood={understood} />}
              <ForMe />
              {rail}
              <ResultsBar results={results} onOpenSort={() => setSheet('sort')} />
            </Column>
          }
          row={(offer) => <OfferCard offer={offer} newSince={lastVisit} />}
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

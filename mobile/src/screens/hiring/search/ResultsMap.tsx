import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { searchRoutes, type OfferSpot } from '@shared/hiring/search/routes';
import { searchQueryOf, type Search } from '@shared/hiring/search/search';
import { Column, GuardedMap, IconButton, Row, Text, UnavailableScreen } from '../../../components';
import { useFormat, useRead } from '../../../hooks';
import { SPACE, themedStyles, TOUCH } from '../../../theme';
import { frameAround, mainTerritoryOf } from './pins';
import { SpotOffers } from './SpotOffers';

/** Every match of a search as pins, above the offers of the selected one. Arrows select with no pin. */
export function ResultsMap({ search, onFail }: { search: Search; onFail(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const query = searchQueryOf(search, format.timeZone);
  const read = useRead(searchRoutes.spots, { query }, { keep: false, holdPrevious: true });
  if (!read.data || (read.provisional && read.error)) return <UnavailableScreen read={read} />;

  const { lat, lng } = search;
  const { items: spots, total } = read.data;
  const framed = mainTerritoryOf(spots);
  const selected = spots.find(({ id }) => id === chosenId) ?? framed[0];
  const offers = (count: number): string =>
    t('search.count', { count, figure: format.number(count) });
  const labelOf = ({ name, count }: OfferSpot): string => `${name} · ${offers(count)}`;
  const step = (by: number): void =>
    setChosenId(spots.at((spots.indexOf(selected!) + by) % spots.length)!.id);

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.map}>
        <GuardedMap
          frame={frameAround(lat === null || lng === null ? framed : [...framed, { lat, lng }])}
          pins={spots.map((spot) => ({ ...spot, label: labelOf(spot) }))}
          selectedId={selected?.id}
          onSelect={setChosenId}
          onFail={onFail}
        />
      </View>
      <Row gap="none" style={styles.caption}>
        <Column grow gap="none">
          <Text variant="title" aria-live="polite">
            {selected ? labelOf(selected) : t('search.empty.title')}
          </Text>
          {spots.length > 1 && (
            <Text variant="secondary">{t('search.map.total', { offers: offers(total) })}</Text>
          )}
        </Column>
        {spots.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              ink="accent"
              label={t('search.map.previous')}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="chevron-forward"
              ink="accent"
              label={t('search.map.next')}
              onPress={() => step(1)}
            />
          </>
        )}
      </Row>
      {selected && <SpotOffers key={selected.id} query={{ ...query, spot: selected.id }} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flexGrow: 1 },
  map: {
    flex: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  caption: { minHeight: TOUCH, padding: SPACE.xs, paddingLeft: SPACE.lg },
}));

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, GuardedMap, Row, Text } from '../../../components';
import { SPACE, themedStyles, TOUCH } from '../../../theme';
import { OfferCard } from '../offers/OfferCard';
import { frameAround, mainTerritoryOf, spotsOf, type Spot } from './pins';
import type { Results } from './useResults';

/** How much of the next card shows, to say that there is one. */
const PEEK = 28;

/** The results as pins, above the offers of the selected pin. */
export function ResultsMap({ results, onFail }: { results: Results; onFail(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const room = useWindowDimensions().width - 2 * SPACE.lg;
  const [chosenId, setChosenId] = useState<string | null>(null);

  const { data: offers = [], answered, count, hasMore, loadMore } = results;
  const { lat, lng } = answered;
  const spots = spotsOf(offers);
  const framed = mainTerritoryOf(spots);
  const selected = spots.find(({ id }) => id === chosenId) ?? framed[0];
  const width = selected?.offers.length === 1 ? room : room - PEEK;
  const labelOf = ({ city, offers: { length } }: Spot): string =>
    `${city} · ${t('search.count', { count: length, figure: length })}`;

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
      <Row style={styles.caption}>
        <Text grow variant="title" aria-live="polite">
          {selected ? labelOf(selected) : t('search.empty.title')}
        </Text>
      </Row>
      <FlatList
        key={selected?.id}
        horizontal
        data={selected?.offers}
        renderItem={({ item }) => (
          <View style={[styles.card, { width }]}>
            <OfferCard offer={item} />
          </View>
        )}
        snapToInterval={width + SPACE.sm}
        decelerationRate="fast"
        style={styles.cards}
        contentContainerStyle={styles.cardsContent}
      />
      {hasMore && (
        <Row style={[styles.caption, styles.more]}>
          <Text grow variant="secondary">
            {t('search.map.partial', { shown: offers.length, offers: count })}
          </Text>
          <Button kind="plain" label={t('common.loadMore')} onPress={loadMore} />
        </Row>
      )}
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
  caption: { minHeight: TOUCH, paddingHorizontal: SPACE.lg },
  cards: { flexGrow: 0, flexShrink: 0 },
  cardsContent: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.md },
  card: { marginRight: SPACE.sm },
  more: { marginTop: -SPACE.md },
}));

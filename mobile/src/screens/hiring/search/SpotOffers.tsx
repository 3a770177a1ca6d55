import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { searchRoutes, type SearchQuery } from '@shared/hiring/search/routes';
import { Skeleton, Unavailable } from '../../../components';
import { usePages } from '../../../hooks';
import { SPACE } from '../../../theme';
import { OfferCard } from '../offers/OfferCard';

/** How much of the next card shows, to say that there is one. */
const PEEK = 28;

/** The offers of one pin, side by side. */
export function SpotOffers({ query }: { query: SearchQuery }): ReactNode {
  const room = useWindowDimensions().width - 2 * SPACE.lg;
  const read = usePages(searchRoutes.offers, { query }, { keep: false });
  if (!read.data) {
    return (
      <View style={[styles.content, styles.card]}>
        {read.error ? <Unavailable read={read} /> : <Skeleton cards={1} />}
      </View>
    );
  }

  const width = read.data.length === 1 ? room : room - PEEK;
  return (
    <FlatList
      horizontal
      data={read.data}
      renderItem={({ item }) => (
        <View style={[styles.card, { width }]}>
          <OfferCard offer={item} />
        </View>
      )}
      onEndReached={read.loadMore}
      snapToInterval={width + SPACE.sm}
      decelerationRate="fast"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.md },
  card: { marginRight: SPACE.sm },
});

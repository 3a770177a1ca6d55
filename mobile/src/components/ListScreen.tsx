import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../data/connection';
import { useInView } from '../hooks/useInView';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { PagedRead, Read } from '../hooks/useRead';
import { SPACE } from '../theme';
import { Button } from './Button';
import { Frame, type FrameProps } from './Frame';
import { Column } from './Layout';
import { Skeleton, StaleBanner, Unavailable } from './ReadStates';

interface Props<Item> extends FrameProps {
  read: Read<Item[]> & Partial<Pick<PagedRead<Item>, 'hasMore' | 'loadMore'>>;
  /** Rows are recycled, so a row keeps no state of its own. */
  row(item: Item, index: number): ReactElement;
  /** Above the rows, in every state. It scrolls with them. */
  header?: ReactNode;
  empty: ReactElement | null;
  offlineText?: string;
}

/** Near the top, rows that arrive above show. Past this, they must not move what is being read. */
const NEAR_THE_TOP = 400;

/** A virtual list, with its paging and its loading, empty, error and offline states. */
export function ListScreen<Item extends { id: string }>({
  read,
  row,
  header,
  empty,
  offlineText,
  footer,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const inView = useInView();
  const [nearTop, setNearTop] = useState(true);
  const { data, error, hasMore, loadMore = () => undefined } = read;
  const troubled = !online || error !== null;
  const more = troubled ? (
    <Button kind="outlined" label={t('common.loadMore')} disabled={!online} onPress={loadMore} />
  ) : (
    <Skeleton cards={1} />
  );
  return (
    <Frame footer={footer}>
      <FlashList
        data={data}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => <View style={styles.spaced}>{row(item, index)}</View>}
        ListHeaderComponent={
          <Column style={(Boolean(header) || troubled) && styles.spaced}>
            <StaleBanner read={read} offlineText={offlineText} />
            {header}
          </Column>
        }
        ListEmptyComponent={data ? empty : <Unavailable read={read} />}
        ListFooterComponent={hasMore ? more : null}
        // A hidden list may measure nothing, and would then always be at its end.
        onEndReached={inView ? loadMore : null}
        onEndReachedThreshold={1.5}
        refreshControl={usePullToRefresh()}
        maintainVisibleContentPosition={{ disabled: nearTop }}
        onScroll={({ nativeEvent }) => setNearTop(nativeEvent.contentOffset.y < NEAR_THE_TOP)}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.lg }, spaced: { paddingBottom: 10 } });

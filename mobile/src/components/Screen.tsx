import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { Read } from '../hooks/useRead';
import { SPACE } from '../theme';
import { Frame, type FrameProps } from './Frame';
import { StaleBanner, Unavailable } from './ReadStates';

/** A page that scrolls: a form, a menu. */
export function Screen({
  footer,
  ...scroll
}: FrameProps &
  Pick<
    ComponentPropsWithRef<typeof ScrollView>,
    'ref' | 'children' | 'refreshControl'
  >): ReactNode {
  return (
    <Frame footer={footer}>
      <ScrollView
        // A keyboard can then scroll a page that holds no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scroll}
      />
    </Frame>
  );
}

interface ReadScreenProps<Data> {
  read: Read<Data>;
  offlineText?: string;
  footer?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

/** A page about one answer of the server, with its loading, error and offline states. */
export function ReadScreen<Data>({
  read,
  offlineText,
  footer,
  children,
}: ReadScreenProps<Data>): ReactNode {
  const { data } = read;
  return (
    <Screen refreshControl={usePullToRefresh()} footer={data !== undefined && footer?.(data)}>
      <StaleBanner read={read} offlineText={offlineText} />
      {data === undefined ? <Unavailable read={read} /> : children(data)}
    </Screen>
  );
}

/** For a screen that lays its record out by itself, while there is no record. */
export function UnavailableScreen({ read }: ComponentPropsWithRef<typeof Unavailable>): ReactNode {
  return (
    <Screen>
      <Unavailable read={read} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md } });

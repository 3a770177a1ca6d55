import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

const HEIGHT = 80;
const GAP = 2;

interface Bar {
  value: number;
  /** What `value` is made of, from the bottom up. Each is drawn as a block of its own. */
  parts?: number[];
  /** Under the bar. */
  initial: string;
  /** The whole bar, for a screen reader. */
  spoken: string;
  /** Above the bar. */
  figure?: string;
  marked?: boolean;
}

/** `peak` is the value of a bar at its full height. */
export function BarChart({ bars, peak }: { bars: Bar[]; peak: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.bars}>
      {bars.map(({ value, parts = [value], initial, spoken, figure, marked }) => {
        const gaps = GAP * (parts.length - 1);
        const heights = parts.map((part) =>
          part > 0 ? (((HEIGHT * value) / peak - gaps) * part) / value : 0,
        );
        return (
          <Column
            key={spoken}
            grow
            gap="xs"
            accessible
            role="img"
            aria-label={spoken}
            style={styles.column}
          >
            {figure && (value > 0 || marked) ? (
              <Text center variant="caption" ink={marked ? 'warning' : 'text'}>
                {figure}
              </Text>
            ) : null}
            <View style={styles.stack}>
              {heights.map((height, rank) => (
                <View key={rank} style={[styles.bar, marked && styles.marked, { height }]} />
              ))}
            </View>
            <Text variant="secondary" maxFontSizeMultiplier={1.3}>
              {initial}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  bars: { alignItems: 'flex-end' },
  column: { alignItems: 'center' },
  stack: { width: '80%', maxWidth: 26, flexDirection: 'column-reverse', gap: GAP },
  bar: {
    minHeight: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: theme.accent,
  },
  marked: { minHeight: 4, backgroundColor: theme.highlight },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

const HEIGHT = 80;

interface Bar {
  value: number;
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
      {bars.map(({ value, initial, spoken, figure, marked }) => {
        const height = value > 0 ? (HEIGHT * value) / peak : 0;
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
            <View style={[styles.bar, marked && styles.marked, { height }]} />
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
  bar: {
    width: '80%',
    maxWidth: 26,
    minHeight: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: theme.accent,
  },
  marked: { minHeight: 4, backgroundColor: theme.highlight },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
}

/** Lays its `FigureTile`s out in two columns. */
export function FigureTiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md" style={styles.tiles}>
      {children}
    </Row>
  );
}

export function FigureTile({ label, value, onPress }: Figure & { onPress?(): void }): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="figure">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}

/** A label and its value on one line. `total` sets it in bold. */
export function FigureLine({ label, value, total }: Figure & { total?: boolean }): ReactNode {
  const variant = total ? 'title' : 'body';
  return (
    <Row top gap="md" accessible>
      <Text grow variant={variant}>
        {label}
      </Text>
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});

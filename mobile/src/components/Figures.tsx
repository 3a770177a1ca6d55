import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
}

/** A large value, above its label. */
export function Figure({ label, value }: Props): ReactNode {
  return (
    <Column gap="none">
      <Text variant="figure">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}

/** Lays its `FigureTile`s out in two columns, or in one where a figure would be cut. */
export function FigureTiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md" style={styles.tiles}>
      {children}
    </Row>
  );
}

export function FigureTile({ onPress, ...figure }: Props & { onPress?(): void }): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Figure {...figure} />
    </Card>
  );
}

/** A label and its value on one line. `total` sets it in bold. */
export function FigureLine({ label, value, total }: Props & { total?: boolean }): ReactNode {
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
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '47.5%' },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});

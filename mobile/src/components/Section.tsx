import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.sm } });

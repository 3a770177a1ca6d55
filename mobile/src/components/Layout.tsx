import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { SPACE } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

interface RowProps extends Props {
  /** Pushes its children to both ends. */
  spread?: boolean;
  wrap?: boolean;
  top?: boolean;
}

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  // In a browser, the `gap` shorthand would win over a `rowGap` in `style`.
  const spacing = gap !== 'none' && { rowGap: SPACE[gap], columnGap: SPACE[gap] };
  return <View {...props} style={[spacing, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', spread, wrap, top, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

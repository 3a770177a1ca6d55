import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useTheme, type Mood, type Theme } from '../theme';

export type Ink = 'text' | 'muted' | 'accent' | 'onAccent' | Mood;

export function inkOf(theme: Theme, ink: Ink): string {
  return ink in theme.moods ? theme.moods[ink as Mood].text : theme[ink as Exclude<Ink, Mood>];
}

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  /** The two small variants are muted unless told otherwise. */
  ink?: Ink;
  center?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', ink, center, grow, style, ...props }: Props): ReactNode {
  const quiet = variant === 'secondary' || variant === 'caption';
  const color = inkOf(useTheme(), ink ?? (quiet ? 'muted' : 'text'));
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        { color },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});

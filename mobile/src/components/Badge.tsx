import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme, type Mood } from '../theme';
import { Text } from './Text';

export function Badge({ label, mood = 'neutral' }: { label: string; mood?: Mood }): ReactNode {
  const { border, fill } = useTheme().moods[mood];
  return (
    <View style={[styles.badge, { borderColor: border, backgroundColor: fill }]}>
      <Text variant="caption" ink={mood}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    maxWidth: '100%',
  },
});

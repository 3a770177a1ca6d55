import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles, useTheme, type Mood } from '../theme';
import { inkOf, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: whatever holds it carries the name. */
export function Icon({
  name,
  size = 20,
  ink = 'muted',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(useTheme(), ink)} />;
}

interface TileProps {
  name: IconName;
  large?: boolean;
  mood?: Mood;
}

export function IconTile({ name, large, mood }: TileProps): ReactNode {
  const styles = useStyles();
  const { moods } = useTheme();
  return (
    <View
      style={[styles.tile, large && styles.large, mood && { backgroundColor: moods[mood].fill }]}
    >
      <Icon name={name} size={large ? 30 : 20} ink={mood ?? 'accent'} />
    </View>
  );
}

/** Makes Paper's components draw Ionicons. */
export const PAPER_ICONS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Ionicons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

const useStyles = themedStyles((theme) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.accentTint,
  },
  large: { width: 64, height: 64, borderRadius: 18 },
}));

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** A card that can be tapped must hold no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: Props): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** A card's first line: its title, then its badge, which goes under a title that it would squeeze. */
export function CardTitle({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Row top wrap>
      <Text variant="title" style={useStyles().title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    padding: 14,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 165 },
}));

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Column, Row } from './Layout';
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

interface TitleProps {
  title: string;
  subtitle?: string;
  /** A badge: after the title, or under it where it would squeeze it. */
  children: ReactNode;
}

export function CardTitle({ title, subtitle, children }: TitleProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row top wrap gap="xs">
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
        {children}
      </Row>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </Column>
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

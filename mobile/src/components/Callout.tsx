import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useTheme, type Mood } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Mood, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
};

interface Props {
  mood: Mood;
  text: string;
  title?: string;
  icon?: IconName;
  /** What to do about it. */
  children?: ReactNode;
}

export function Callout({ mood, text, title, icon = ICONS[mood], children }: Props): ReactNode {
  const { border, fill } = useTheme().moods[mood];
  return (
    <Column
      gap="sm"
      role={mood === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { borderColor: border, backgroundColor: fill }]}
    >
      <Row top>
        <Icon name={icon} ink={mood} />
        <Column grow gap="xs">
          {title ? (
            <Text variant="title" ink={mood}>
              {title}
            </Text>
          ) : null}
          <Text ink={mood}>{text}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { padding: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 },
});

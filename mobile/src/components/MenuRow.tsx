import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SummaryProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  /** A badge or a button: at the end of the line, or under the words where it would squeeze them. */
  children?: ReactNode;
}

/** An icon tile, a title and a subtitle. */
export function Summary({ icon, title, subtitle, children }: SummaryProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Row grow wrap style={styles.line}>
        <Column gap="none" style={styles.wording}>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Column>
        {children}
      </Row>
    </Row>
  );
}

export function MenuRow({ onPress, ...summary }: SummaryProps & { onPress(): void }): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row>
        <Column grow>
          <Summary {...summary} />
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: SPACE.xs },
  wording: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
});

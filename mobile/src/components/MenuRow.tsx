import type { ReactNode } from 'react';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SummaryProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  /** At the end of the line: a badge, a figure. */
  children?: ReactNode;
}

/** An icon tile, a title and a subtitle. */
export function Summary({ icon, title, subtitle, children }: SummaryProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Column grow gap="none">
        <Text variant="title">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {children}
    </Row>
  );
}

export function MenuRow({
  onPress,
  children,
  ...summary
}: SummaryProps & { onPress(): void }): ReactNode {
  return (
    <Card onPress={onPress}>
      <Summary {...summary}>
        {children}
        <Icon name="chevron-forward" />
      </Summary>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** One line of a card, behind a small icon. */
export function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} ink="accent" />
      <Text grow>{text}</Text>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  return (
    <Column gap="lg" style={styles.frame}>
      <Column style={styles.centered}>
        <IconTile large name={icon} />
        <Text center variant="header">
          {title}
        </Text>
        {body ? (
          <Text center ink="muted">
            {body}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.lg, paddingTop: 40, paddingBottom: SPACE.md },
  centered: { alignItems: 'center' },
});

import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

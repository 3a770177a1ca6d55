import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** Puts a label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Row top gap="xs" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={18} ink="danger" />
          <Text grow variant="secondary" ink="danger">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

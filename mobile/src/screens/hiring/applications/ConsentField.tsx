import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ApplicationInput } from '@shared/hiring/applications/application';
import { Field, OptionRow } from '../../../components';

interface Props {
  control: Control<Pick<ApplicationInput, 'message' | 'consent'>>;
  label: string;
}

export function ConsentField({ control, label }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'consent' });
  return (
    <Field error={fieldState.error?.message}>
      <OptionRow role="checkbox" label={label} checked={field.value} onChange={field.onChange} />
    </Field>
  );
}

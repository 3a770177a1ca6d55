import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ApplicationInput } from '@shared/hiring/applications/application';
import { Column, Field, OptionRow } from '../../../components';
import { LegalLinks } from '../../identity/accounts/LegalLinks';

interface Props {
  control: Control<Pick<ApplicationInput, 'message' | 'consent'>>;
  label: string;
}

export function ConsentField({ control, label }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'consent' });
  return (
    <Column gap="none">
      <Field error={fieldState.error?.message}>
        <OptionRow role="checkbox" label={label} checked={field.value} onChange={field.onChange} />
      </Field>
      <LegalLinks to={['privacy']} />
    </Column>
  );
}

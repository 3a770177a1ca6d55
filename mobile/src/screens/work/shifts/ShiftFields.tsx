import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TypedShift } from '@shared/work/shifts/hours';
import { ClockField, Column, Field, Row, TextField } from '../../../components';

interface Props {
  typed: TypedShift;
  error: string | undefined;
  hint?: string;
  autoFocus?: boolean;
  onType(changes: Partial<TypedShift>): void;
}

export function ShiftFields({ typed, error, hint, autoFocus, onType }: Props): ReactNode {
  const { t } = useTranslation();
  const bind = (
    name: keyof TypedShift,
  ): { label: string; value: string; onChangeText(text: string): void } => ({
    label: t(`shifts.fields.${name}`),
    value: typed[name],
    onChangeText: (text) => onType({ [name]: text }),
  });

  return (
    <Field hint={hint} error={error}>
      <Row style={styles.times}>
        <Column grow>
          <ClockField autoFocus={autoFocus} {...bind('start')} />
        </Column>
        <Column grow>
          <ClockField {...bind('end')} />
        </Column>
        <Column grow>
          <TextField
            selectTextOnFocus
            inputMode="numeric"
            maxLength={3}
            placeholder="0"
            {...bind('breakMinutes')}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-end' } });

import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import {
  StyleSheet,
  TextInput as NativeInput,
  type TextInputProps as NativeInputProps,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { TOUCH, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';

/** The input that fields draw with. A sheet provides its own. */
export const InputContext = createContext<ComponentType<NativeInputProps>>(NativeInput);

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'label' | 'error'> {
  label: string;
}

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactNode {
  const Input = use(InputContext);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        dense
        accessibilityLabel={label}
        error={Boolean(error)}
        placeholderTextColor={useTheme().muted}
        render={(inputProps) => <Input {...inputProps} />}
        style={[props.multiline ? styles.multiline : styles.line, style]}
        {...props}
      />
    </Field>
  );
}

export interface Bound<Values extends FieldValues> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- A field does not care what its form submits.
  control: Control<Values, unknown, any>;
  name: Path<Values>;
}

/** A `TextField` bound to a form. With `nullable`, an empty field is `null`. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  nullable,
  ...props
}: TextFieldProps & Bound<Values> & { nullable?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => field.onChange(nullable && text === '' ? null : text)}
    />
  );
}

/** The field for a code that came by e-mail. A `maxLength` would cut one pasted with spaces. */
export function FormCode<Values extends FieldValues>(
  props: TextFieldProps & Bound<Values>,
): ReactNode {
  return (
    <FormText
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      contentStyle={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: TOUCH },
  multiline: { minHeight: 2 * TOUCH },
  code: { fontSize: 22, fontWeight: '500', letterSpacing: 8 },
});

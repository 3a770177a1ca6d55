import type { ReactNode } from 'react';
import { clockText, parseClock } from '@shared/work/shifts/clock';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { value: string; onChangeText(text: string): void };

/** Hours and minutes on the numeric keypad: "830" becomes "08:30" on leaving the field. */
export function ClockField(props: Props): ReactNode {
  function tidy(): void {
    const minutes = parseClock(props.value);
    if (minutes !== null && clockText(minutes) !== props.value)
      props.onChangeText(clockText(minutes));
  }
  return <TextField selectTextOnFocus inputMode="numeric" maxLength={7} onBlur={tidy} {...props} />;
}

import type { DatePickerProps } from '@jalon/mobile/src/services/datePicker';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

const OVER_THE_FACE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function BrowserDatePicker({
  label,
  value,
  min,
  max,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={OVER_THE_FACE}
      />
    </View>
  );
}

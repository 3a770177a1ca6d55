import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '@shared/language';
import type { Day } from '@shared/time';

/** Wraps a field's face, and opens a calendar when it is tapped. */
export interface DatePickerProps {
  label: string;
  value: Day | null;
  min?: Day;
  max?: Day;
  onChange(day: Day): void;
  children: ReactNode;
}

type Choice = Pick<DatePickerProps, 'min' | 'max' | 'onChange'> & { value: Day };

interface NativeChoice {
  mode: 'date';
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange(event: unknown, date: Date): void;
}

/** The picker works in the phone's zone, and so do `parseISO` and `lightFormat`. */
function asNative({ value, min, max, onChange }: Choice): NativeChoice {
  return {
    mode: 'date',
    value: parseISO(value),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event, date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
  };
}

export function openAndroidCalendar(choice: Choice): void {
  DateTimePickerAndroid.open({ ...asNative(choice), firstDayOfWeek: 1 });
}

export function IosCalendar({
  language,
  accent,
  dark,
  ...choice
}: Choice & { language: Language; accent: string; dark: boolean }): ReactNode {
  return (
    <ShrunkToFit>
      <DateTimePicker
        {...asNative(choice)}
        display="inline"
        locale={language}
        accentColor={accent}
        themeVariant={dark ? 'dark' : 'light'}
      />
    </ShrunkToFit>
  );
}

/** iOS's calendar takes its own width whatever its style says, and that is more than a small phone has. */
function ShrunkToFit({ children }: { children: ReactNode }): ReactNode {
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  const scale = width > room ? room / width : 1;
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.centred, { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });

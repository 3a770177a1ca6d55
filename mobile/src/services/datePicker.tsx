import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Day } from '@shared/time';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Touchable } from '../components/Touchable';
import { useFormat } from '../hooks/useFormat';
import { useTheme } from '../theme';

/** Wraps a field's face, and opens a calendar when it is tapped. */
export interface DatePickerProps {
  label: string;
  value: Day | null;
  min?: Day;
  max?: Day;
  onChange(day: Day): void;
  children: ReactNode;
}

export function DeviceDatePicker({
  label,
  value,
  min,
  max,
  onChange,
  children,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);

  // The picker works in the phone's zone, and so do `parseISO` and `lightFormat`.
  const bounds = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };
  const choose = (date: Date): void => onChange(lightFormat(date, 'yyyy-MM-dd'));

  function open(): void {
    const first = value ?? min;
    const wanted = first ? parseISO(first) : new Date();
    // iOS would show the nearest day within the bounds, without reporting it.
    const { minimumDate = minTime, maximumDate = maxTime } = bounds;
    const start = clamp(wanted, { start: minimumDate, end: maximumDate });
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...bounds,
      mode: 'date',
      value: start,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => choose(date),
    });
  }

  return (
    <>
      <Touchable aria-label={value ? `${label}, ${format.date(value)}` : label} onPress={open}>
        {children}
      </Touchable>
      {draft && (
        <ConfirmDialog
          visible
          title={label}
          confirm={t('common.choose')}
          onConfirm={() => choose(draft)}
          onClose={() => setDraft(null)}
        >
          <ShrunkToFit>
            <DateTimePicker
              {...bounds}
              mode="date"
              display="inline"
              value={draft}
              locale={format.language}
              accentColor={theme.accent}
              themeVariant={theme.dark ? 'dark' : 'light'}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </ShrunkToFit>
        </ConfirmDialog>
      )}
    </>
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

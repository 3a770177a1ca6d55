import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dayIn, type Day } from '@shared/time';
import { useFormat } from '../hooks/useFormat';
import { deviceTimeZone } from '../lib/locale';
import { IosCalendar, openAndroidCalendar, type DatePickerProps } from '../services/datePicker';
import { useTheme } from '../theme';
import { ConfirmDialog } from './ConfirmDialog';
import { Touchable } from './Touchable';

/** The phone's own calendar. Android brings its dialog; iOS's goes in one of ours. */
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
  const { accent, dark } = useTheme();
  const [draft, setDraft] = useState<Day | null>(null);

  function open(): void {
    let start = value ?? min ?? dayIn(deviceTimeZone(), new Date().toISOString());
    // iOS would show the nearest day within the bounds, without reporting it.
    if (min && start < min) start = min;
    if (max && start > max) start = max;
    if (Platform.OS === 'android') openAndroidCalendar({ value: start, min, max, onChange });
    else setDraft(start);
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
          onConfirm={() => onChange(draft)}
          onClose={() => setDraft(null)}
        >
          <IosCalendar
            value={draft}
            min={min}
            max={max}
            onChange={setDraft}
            language={format.language}
            accent={accent}
            dark={dark}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/core/adapters/date-time-input';
import { useAppTheme } from '@/core/theme/use-app-theme';

import { PickerDialog } from '../shared/picker-dialog';

type PickerMode = DateTimePickerProps['mode'];

/** The pickers work in the device's zone, where this date has no clock change. */
const TIME_REFERENCE_DATE = '2001-01-10';

function parseValue(mode: PickerMode, value: string): Date {
  return parseISO(
    mode === 'date'
      ? `${value}T12:00`
      : `${TIME_REFERENCE_DATE}T${value || '00:00'}`
  );
}

function formatValue(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Opens the dialog once. The library's component resets it on each render. */
function AndroidPicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => handleConfirm(formatValue(mode, date)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { mode, label } = props;
  const { isDark } = useAppTheme();
  return (
    <PickerDialog {...props}>
      {(draft, setDraft) => (
        <SystemPicker
          mode={mode}
          display="spinner"
          // Gives the 24-hour clock that the rest of the app uses.
          locale="en-GB"
          themeVariant={isDark ? 'dark' : 'light'}
          accessibilityLabel={label}
          style={{ alignSelf: 'center' }}
          value={parseValue(mode, draft)}
          onValueChange={(_event, date) => setDraft(formatValue(mode, date))}
        />
      )}
    </PickerDialog>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

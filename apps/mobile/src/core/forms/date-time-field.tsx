import {
  getLocalDate,
  resolveLocalTimeMs,
  toIsoInstant,
} from '@railhead/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../components';
import { useDependencies } from '../dependencies/app-dependencies';
import { formatMessage } from '../i18n/format-message';
import { formatLocalDate, formatTime } from '../i18n/format-time';
import { useLine } from '../live-line/use-live-line';
import type { BoundFieldProps, FieldTexts } from './field-frame';
import { PickerButton } from './picker-button';

interface DateTimeInputProps extends FieldTexts {
  readonly mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  ...texts
}: DateTimeInputProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = (newValue: string): void => {
    setIsOpen(false);
    onChange(newValue);
  };

  return (
    <Column>
      <PickerButton
        {...texts}
        icon={mode === 'date' ? CalendarDays : Clock}
        valueText={mode === 'date' ? formatLocalDate(value) : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={texts.label}
          value={value}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

/** Edits an ISO 8601 instant as a date and a time in the time zone of the line. */
export function InstantField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChange,
}: BoundFieldProps<Values, Output> & {
  readonly onChange?: (instant: string) => void;
}): ReactNode {
  const { timeZone } = useLine();
  const { field, fieldState } = useController({ control, name });
  const date = getLocalDate(field.value, timeZone);
  const time = formatTime(field.value, timeZone, 'time');

  const setInstant = (newDate: string, newTime: string): void => {
    const instant = toIsoInstant(
      resolveLocalTimeMs(newDate, newTime, timeZone)
    );
    field.onChange(instant);
    field.onBlur();
    onChange?.(instant);
  };

  return (
    <Row style={styles.row}>
      <Column style={styles.date}>
        <DateTimeInput
          mode="date"
          label={formatMessage('date.dateOf', { label })}
          hint={hint}
          errorMessage={fieldState.error?.message}
          value={date}
          onChange={(newDate) => setInstant(newDate, time)}
        />
      </Column>
      <Column fill>
        <DateTimeInput
          mode="time"
          label={formatMessage('date.timeOf', { label })}
          value={time}
          onChange={(newTime) => setInstant(date, newTime)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flex: 1.4 },
});

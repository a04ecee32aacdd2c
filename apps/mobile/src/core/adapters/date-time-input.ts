import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  readonly mode: 'date' | 'time';
  readonly label: string;
  /** `YYYY-MM-DD` or `HH:mm`: wall-clock text without a time zone. */
  readonly value: string;
  readonly onConfirm: (value: string) => void;
  readonly onDismiss: () => void;
}

/** The picker dialog of the platform, open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

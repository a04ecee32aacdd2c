import { type ReactNode, useState } from 'react';

import type { DateTimePickerProps } from '@/core/adapters/date-time-input';
import { AppButton, AppDialog } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

interface PickerDialogProps extends DateTimePickerProps {
  readonly children: (
    draft: string,
    setDraft: (draft: string) => void
  ) => ReactNode;
}

/** Holds the draft of an inline date or time control until the user confirms it. */
export function PickerDialog({
  label,
  value,
  onConfirm,
  onDismiss,
  children: renderControl,
}: PickerDialogProps): ReactNode {
  const [draft, setDraft] = useState(value);
  return (
    <AppDialog
      title={label}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage('device.done')}
          isDisabled={draft === ''}
          onPress={() => onConfirm(draft)}
        />
      }
    >
      {renderControl(draft, setDraft)}
    </AppDialog>
  );
}

import type { CSSProperties, ReactNode } from 'react';

import type { DateTimePickerProps } from '@/core/adapters/date-time-input';
import { radii, spacing, typography } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import { PickerDialog } from '../shared/picker-dialog';

/** Without bounds the input accepts a year of one to six digits. */
const DATE_BOUNDS = { min: '1970-01-01', max: '2200-12-31' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, label, value, onConfirm } = props;
  const { colors, isDark } = useAppTheme();
  const style: CSSProperties = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radii.lg,
    outlineOffset: -spacing.xxs,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
    colorScheme: isDark ? 'dark' : 'light',
  };

  return (
    <PickerDialog {...props}>
      {(draft, setDraft) => (
        <input
          autoFocus
          required
          type={mode}
          {...(mode === 'date' && DATE_BOUNDS)}
          aria-label={label}
          defaultValue={value}
          style={style}
          onChange={({ target }) =>
            setDraft(target.validity.valid ? target.value : '')
          }
          onKeyDown={({ key }) => {
            if (key === 'Enter' && draft) onConfirm(draft);
          }}
        />
      )}
    </PickerDialog>
  );
}

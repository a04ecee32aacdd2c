import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CheckboxField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import type { OrderFieldProps } from './_order-form-schema';

/** Shown only while the linked plan has an open work site. */
export function EntryField({ form: { control } }: OrderFieldProps): ReactNode {
  const planId = useWatch({ control, name: 'planId' });
  const hasWorkSite = useLiveLine(({ workSites }) =>
    workSites.some(({ id }) => id === planId)
  );
  if (!hasWorkSite) return null;

  return (
    <CheckboxField
      control={control}
      name="authorisesEntry"
      label={formatMessage('orderCompose.authorisesEntry')}
      hint={formatMessage('orderCompose.authorisesEntryHint')}
    />
  );
}

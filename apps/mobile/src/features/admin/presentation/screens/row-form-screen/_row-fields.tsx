import type { LineTable, TableRow } from '@railhead/domain';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

import { ChainageField, NumberField, TextField } from '@/core/forms';
import { formatMessage, type MessageId } from '@/core/i18n/format-message';

interface RowField {
  readonly name: string;
  readonly type: 'text' | 'chainage' | 'signedNumber';
  readonly label: MessageId;
  readonly hint?: MessageId;
}

const KM_FIELD: RowField = {
  name: 'km',
  type: 'chainage',
  label: 'admin.chainage',
};
const NAME_FIELD: RowField = {
  name: 'name',
  type: 'text',
  label: 'admin.name',
};
const RANGE_FIELDS: readonly RowField[] = [
  { name: 'fromKm', type: 'chainage', label: 'admin.startChainage' },
  { name: 'toKm', type: 'chainage', label: 'admin.endChainage' },
];

const TABLE_FIELDS: Record<LineTable, readonly RowField[]> = {
  alignment: [
    KM_FIELD,
    {
      name: 'lat',
      type: 'signedNumber',
      label: 'admin.alignment.lat',
      hint: 'admin.alignment.latHint',
    },
    {
      name: 'lon',
      type: 'signedNumber',
      label: 'admin.alignment.lon',
      hint: 'admin.alignment.lonHint',
    },
  ],
  stations: [NAME_FIELD, KM_FIELD],
  gradients: [
    ...RANGE_FIELDS,
    {
      name: 'permille',
      type: 'signedNumber',
      label: 'admin.gradients.permille',
      hint: 'admin.gradients.permilleHint',
    },
  ],
  tunnels: [...RANGE_FIELDS, { ...NAME_FIELD, hint: 'admin.optional' }],
};

interface RowFieldsProps {
  readonly table: LineTable;
  readonly control: Control<FieldValues, unknown, TableRow>;
}

export function RowFields({ table, control }: RowFieldsProps): ReactNode {
  return TABLE_FIELDS[table].map(({ name, type, label, hint }) => {
    const props = {
      control,
      name,
      label: formatMessage(label),
      hint: hint && formatMessage(hint),
    };
    if (type === 'text')
      return <TextField key={name} {...props} autoCapitalize="words" />;
    if (type === 'chainage') return <ChainageField key={name} {...props} />;
    // The decimal pad of iOS has no minus sign.
    return (
      <NumberField
        key={name}
        {...props}
        keyboardType="numbers-and-punctuation"
      />
    );
  });
}

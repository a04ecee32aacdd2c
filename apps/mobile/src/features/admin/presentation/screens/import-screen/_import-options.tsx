import type { ImportPreview, ImportQuery } from '@railhead/contracts';
import type { LineTable } from '@railhead/domain';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/core/components';
import { FieldFrame, SelectInput } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';

const ORIGINS = ['first', 'last'] as const;

interface ImportOptionsProps {
  readonly table: LineTable;
  readonly preview: ImportPreview;
  readonly options: ImportQuery;
  readonly onChange: (options: ImportQuery) => void;
}

/** The decisions that the file leaves open: which line or sheet, and which end is the start. */
export function ImportOptions({
  table,
  preview: { choices, isMeasured },
  options,
  onChange,
}: ImportOptionsProps): ReactNode {
  const originLabel = formatMessage('admin.import.origin');
  return (
    <>
      {choices.length > 0 && (
        <SelectInput
          label={formatMessage('admin.import.choice')}
          options={choices.map(({ name, rowCount: count }, index) => ({
            value: index,
            label: joinDetails(
              name,
              formatMessage(`admin.${table}.count`, { count })
            ),
          }))}
          value={options.choiceIndex}
          onChange={(choiceIndex) => onChange({ choiceIndex })}
        />
      )}
      {isMeasured && (
        <FieldFrame
          label={originLabel}
          hint={formatMessage('admin.import.originHint')}
        >
          <SegmentedControl
            label={originLabel}
            options={ORIGINS.map((value) => ({
              value,
              label: formatMessage(`admin.import.origin.${value}`),
            }))}
            value={options.reverse ? 'last' : 'first'}
            onChange={(origin) =>
              onChange({ ...options, reverse: origin === 'last' })
            }
          />
        </FieldFrame>
      )}
    </>
  );
}

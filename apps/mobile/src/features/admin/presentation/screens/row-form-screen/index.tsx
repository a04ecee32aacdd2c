import { TABLE_ROW_SCHEMAS, type TablePath } from '@railhead/contracts';
import { getRowKey, type TableRow } from '@railhead/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { EmptyState, Screen, ScreenLoader } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { useTableContent } from '../../admin-queries';
import { useAdminRepositories } from '../../admin-repositories';
import { FormScreen } from '../../components/form-screen';
import { TABLE_ICONS } from '../../components/table-icons';
import { describeRow } from '../../components/table-row-list';
import { useRecordForm } from '../../components/use-record-form';
import { RowFields } from './_row-fields';

interface RowFormProps {
  readonly path: TablePath;
  readonly lineName: string;
  readonly row?: TableRow;
}

function RowForm({ path, lineName, row }: RowFormProps): ReactNode {
  const { table } = path;
  const { lines } = useAdminRepositories();
  const rowPath = row && { ...path, rowKey: getRowKey(row) };
  const form = useRecordForm<FieldValues, TableRow, unknown>({
    schema: TABLE_ROW_SCHEMAS[table],
    defaultValues: { ...row },
    saveRecord: (fields, idempotencyKey) =>
      lines.saveRow(rowPath ?? path, fields, idempotencyKey),
  });

  return (
    <FormScreen
      title={formatMessage(row ? `admin.${table}.row` : `admin.${table}.new`)}
      subtitle={lineName}
      form={form}
      recordAction={
        rowPath && {
          kind: 'delete',
          recordName: describeRow(row).title,
          consequence: formatMessage('admin.table.deletion'),
          sendWrite: (idempotencyKey) =>
            lines.deleteRows(rowPath, idempotencyKey),
        }
      }
    >
      <RowFields table={table} control={form.control} />
    </FormScreen>
  );
}

/** Edits the row that the `rowKey` parameter names, or adds one. */
export function RowFormScreen({
  path,
}: {
  readonly path: TablePath;
}): ReactNode {
  const { rowKey } = useLocalSearchParams<{ rowKey?: string }>();
  const query = useTableContent(path);
  const title = formatMessage(`admin.${path.table}.row`);

  return (
    <ScreenLoader title={title} query={query}>
      {({ line, rows }) => {
        const row = rows.find((candidate) => getRowKey(candidate) === rowKey);
        if (row || rowKey === undefined)
          return (
            <RowForm
              key={JSON.stringify(row)}
              path={path}
              lineName={line.name}
              row={row}
            />
          );
        return (
          <Screen title={title}>
            <EmptyState
              icon={TABLE_ICONS[path.table]}
              title={formatMessage('admin.table.rowMissing')}
            />
          </Screen>
        );
      }}
    </ScreenLoader>
  );
}

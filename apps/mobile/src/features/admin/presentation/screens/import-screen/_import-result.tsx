import type { ImportPreview, LineSummary } from '@railhead/contracts';
import {
  createRange,
  getRowKm,
  type LineTable,
  type TableRow,
} from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactNode } from 'react';

import { AppText, Card, Column, Notice, Section } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { LinePreview } from '@/features/diagram/presentation/components/line-preview';

import { countTableRows } from '../../../domain/count-table-rows';
import { AlignmentPlan } from '../../components/alignment-plan';
import { CoverageNotice } from '../../components/coverage-notice';
import { TableRowList } from '../../components/table-row-list';

interface ImportResultProps {
  readonly line: LineSummary;
  readonly table: LineTable;
  readonly preview: ImportPreview;
}

function replaceTable(
  line: LineSummary,
  table: LineTable,
  rows: readonly TableRow[]
): LineSummary {
  const storedRows = sortBy(rows, [getRowKm]).map((row, index) => ({
    ...row,
    id: String(index),
    lineId: line.id,
  }));
  return { ...line, [table]: storedRows };
}

function ErrorList({ preview }: ImportResultProps): ReactNode {
  const { errors, errorCount, choices } = preview;
  const [firstError] = errors;
  if (firstError?.row === null) {
    const tone = choices.length > 0 ? 'warning' : 'danger';
    return <Notice tone={tone} message={firstError.message} />;
  }
  const hiddenCount = errorCount - errors.length;
  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        message={formatMessage('admin.import.errors', { count: errorCount })}
      />
      {errors.map(({ message }, index) => (
        <Card key={index}>
          <AppText variant="detail">{message}</AppText>
        </Card>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="detail" tone="neutral">
          {formatMessage('admin.import.moreErrors', { count: hiddenCount })}
        </AppText>
      )}
    </Column>
  );
}

function ResultingLine({ line, table, preview }: ImportResultProps): ReactNode {
  const { rows, rowCount } = preview;
  const storedCount = countTableRows(line, table);
  const formatCount = (count: number): string =>
    formatMessage(`admin.${table}.count`, { count });

  return (
    <Column gap="sm">
      <Notice
        tone="primary"
        icon={CircleCheck}
        message={formatMessage('admin.import.ready', {
          rows: formatCount(rowCount),
        })}
      />
      {storedCount > 0 && (
        <Notice
          tone="warning"
          message={formatMessage('admin.import.replaces', {
            rows: formatCount(storedCount),
          })}
        />
      )}
      {table === 'alignment' ? (
        <>
          <CoverageNotice
            line={line}
            alignmentRange={createRange(...rows.map(getRowKm))}
          />
          <AlignmentPlan rows={rows} />
        </>
      ) : (
        <LinePreview line={replaceTable(line, table, rows)} />
      )}
    </Column>
  );
}

/** The errors or the resulting diagram, above the rows. `children` are shown first. */
export function ImportResult({
  children,
  ...props
}: PropsWithChildren<ImportResultProps>): ReactNode {
  const { rows, rowCount, errorCount } = props.preview;
  const rowsTitle = formatMessage(
    rows.length < rowCount ? 'admin.import.sampledRows' : 'admin.import.rows',
    { count: rows.length }
  );
  return (
    <TableRowList
      rows={rows}
      header={
        <Column gap="lg">
          {children}
          {errorCount > 0 ? (
            <ErrorList {...props} />
          ) : (
            <ResultingLine {...props} />
          )}
          {rows.length > 0 && <Section title={rowsTitle} />}
        </Column>
      }
    />
  );
}

import { Injectable } from '@nestjs/common';
import type { LineSummary, RowPath, TablePath } from '@railhead/contracts';
import {
  formatChainage,
  getRowKey,
  getRowKm,
  type LineTable,
  matchStations,
  type TableRow,
  validateTable,
} from '@railhead/domain';
import { sortBy } from 'es-toolkit';

import {
  InvalidFieldError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { LineEditor } from './line-editor.ts';
import { saveTable } from './save-table.ts';

const ROW_NAMES: Record<LineTable, string> = {
  alignment: 'alignment point',
  stations: 'station',
  gradients: 'gradient segment',
  tunnels: 'tunnel',
};

interface TableChange {
  readonly rows: readonly TableRow[];
  readonly summary: string;
}

function describeRow(table: LineTable, row: TableRow): string {
  const name = 'name' in row && row.name ? ` ${row.name}` : '';
  return `${ROW_NAMES[table]}${name} at ${formatChainage(getRowKm(row))}`;
}

function getRow(rows: readonly TableRow[], path: RowPath): TableRow {
  const row = rows.find((candidate) => getRowKey(candidate) === path.rowKey);
  if (!row) throw new NotFoundError(ROW_NAMES[path.table]);
  return row;
}

/** Only the alignment is ordered. Elsewhere `row` goes last, so that it receives any violation. */
function insertRow(
  table: LineTable,
  rows: readonly TableRow[],
  row: TableRow
): TableRow[] {
  const allRows = [...rows, row];
  return table === 'alignment' ? sortBy(allRows, [getRowKm]) : allRows;
}

function isStation(row: TableRow): row is TableRow<'stations'> {
  return 'name' in row && 'km' in row;
}

@Injectable()
export class LineTablesService {
  constructor(private readonly lineEditor: LineEditor) {}

  addRow(
    request: WriteRequest,
    path: TablePath,
    row: TableRow
  ): Promise<LineSummary> {
    return this.editTable(request, path, (storedRows) => ({
      rows: insertRow(path.table, storedRows, row),
      summary: `Added ${describeRow(path.table, row)}`,
    }));
  }

  updateRow(
    request: WriteRequest,
    path: RowPath,
    row: TableRow
  ): Promise<LineSummary> {
    const { table } = path;
    return this.editTable(request, path, (storedRows) => {
      const previous = getRow(storedRows, path);
      const otherRows = storedRows.filter((other) => other !== previous);
      return {
        rows: insertRow(table, otherRows, { ...row, id: previous.id }),
        summary: `Changed ${describeRow(table, previous)}`,
      };
    });
  }

  deleteRow(request: WriteRequest, path: RowPath): Promise<LineSummary> {
    return this.editTable(request, path, (storedRows) => {
      const row = getRow(storedRows, path);
      return {
        rows: storedRows.filter((other) => other !== row),
        summary: `Deleted ${describeRow(path.table, row)}`,
      };
    });
  }

  /** Stations that stay keep their ids, because running plans refer to them. */
  replaceRows(
    request: WriteRequest,
    path: TablePath,
    rows: readonly TableRow[]
  ): Promise<LineSummary> {
    return this.editTable(request, path, (storedRows) => ({
      rows:
        path.table === 'stations'
          ? matchStations(rows.filter(isStation), storedRows.filter(isStation))
          : rows,
      summary: `Replaced the ${path.table} (rows: ${storedRows.length} before, ${rows.length} now)`,
    }));
  }

  private editTable(
    request: WriteRequest,
    { id: lineId, table }: TablePath,
    changeRows: (storedRows: readonly TableRow[]) => TableChange
  ): Promise<LineSummary> {
    return this.lineEditor.editLine(request, lineId, async (manager, line) => {
      const { rows, summary } = changeRows(line[table]);
      const [violation] = validateTable(table, rows, line);
      if (violation)
        throw new InvalidFieldError(violation.field, violation.message);
      await saveTable(manager, { lineId, table, rows });
      return summary;
    });
  }
}

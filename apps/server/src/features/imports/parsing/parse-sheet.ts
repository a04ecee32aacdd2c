import {
  alignmentPointSchema,
  type ImportError,
  type ImportPreviewQuery,
  TABLE_ROW_SCHEMAS,
} from '@railhead/contracts';
import {
  formatChainage,
  type LineExtent,
  type LineTable,
  measurePolyline,
  MIN_ALIGNMENT_POINT_COUNT,
  type TableRow,
  validateTable,
} from '@railhead/domain';
import { sortBy } from 'es-toolkit';

import { TABLE_COLUMNS } from '../table-columns.ts';
import { assertRowCount, UnreadableFileError } from './file-errors.ts';
import { assertHeaderUsable, findHeader } from './find-header.ts';
import { createRowError, parseRows, type SheetBody } from './parse-rows.ts';
import type { Sheet } from './sheet.ts';

const coordinatesSchema = alignmentPointSchema.omit({ km: true });

export interface ParseOptions extends ImportPreviewQuery {
  readonly table: LineTable;
  readonly line: LineExtent;
}

export interface ParsedSheet {
  readonly rows: TableRow[];
  readonly errors: ImportError[];
  readonly isMeasured: boolean;
}

export function createFileError(message: string): ImportError {
  return { row: null, column: null, message };
}

function readBody(sheet: Sheet, table: LineTable): SheetBody {
  const header = findHeader(sheet.rows, TABLE_COLUMNS[table]);
  if (!header) throw new UnreadableFileError('The file is empty.');
  assertHeaderUsable(header);

  const rows = sheet.rows.filter(({ number }) => number > header.row.number);
  assertRowCount(rows.length);
  if (rows.length === 0)
    throw new UnreadableFileError('The file has no rows below its header.');

  // An optional column that is left empty, as in a template, counts as absent.
  const columns = header.columns.filter(
    ({ definition, index }) =>
      !definition.isOptional || rows.some(({ cells }) => cells[index])
  );
  return { ...sheet, rows, header: { ...header, columns } };
}

function measureAlignment(
  body: SheetBody,
  { line, reverse }: ParseOptions
): ParsedSheet {
  const { rows: points, errors } = parseRows(body, coordinatesSchema, line);
  const rows = measurePolyline(
    reverse ? points.toReversed() : points,
    line.startKm
  );
  const endKm = rows.at(-1)?.km ?? line.startKm;
  if (endKm > line.endKm) {
    errors.push(
      createFileError(
        `Measured from ${formatChainage(line.startKm)}, the alignment ends at ${endKm} km, outside the line, which ends at ${line.endKm} km. Extend the line or shorten the alignment.`
      )
    );
  }
  return { rows, errors, isMeasured: true };
}

function parseTable(
  body: SheetBody,
  { table, line }: ParseOptions
): ParsedSheet {
  const { rows, rowNumbers, errors } = parseRows<TableRow>(
    body,
    TABLE_ROW_SCHEMAS[table],
    line
  );
  const ruleErrors = validateTable(table, rows, line).map((violation) =>
    createRowError(body, rowNumbers[violation.rowIndex] ?? 0, violation)
  );
  return {
    rows,
    errors: sortBy([...errors, ...ruleErrors], ['row']),
    isMeasured: false,
  };
}

export function parseSheet(sheet: Sheet, options: ParseOptions): ParsedSheet {
  const body = readBody(sheet, options.table);
  if (options.table !== 'alignment') return parseTable(body, options);

  const hasChainage = body.header.columns.some(
    ({ definition }) => definition.type === 'chainage'
  );
  const parsed = hasChainage
    ? parseTable(body, options)
    : measureAlignment(body, options);
  if (
    parsed.errors.length === 0 &&
    parsed.rows.length < MIN_ALIGNMENT_POINT_COUNT
  )
    throw new UnreadableFileError('An alignment needs two different points.');
  return parsed;
}

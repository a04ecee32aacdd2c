import type { ImportError } from '@railhead/contracts';
import type { LineExtent } from '@railhead/domain';
import type { z } from 'zod';

import type { Header } from './find-header.ts';
import { createCellParser } from './parse-cell.ts';
import type { Sheet, SheetRow } from './sheet.ts';

const SPLIT_VALUE_MESSAGE =
  'The row has more values than the header has columns. Put quotes around values with a comma, or separate the columns with semicolons.';

/** A sheet whose `rows` are the ones below `header`. */
export interface SheetBody extends Sheet {
  readonly header: Header;
}

interface FieldProblem {
  readonly field?: string;
  readonly message: string;
}

interface ParsedRows<Row> {
  readonly rows: Row[];
  /** The number in the file of each of `rows`. */
  readonly rowNumbers: number[];
  readonly errors: ImportError[];
}

export function createRowError(
  { header, rowLabel }: SheetBody,
  row: number,
  { field, message }: FieldProblem
): ImportError {
  const column =
    header.columns.find(({ definition }) => definition.field === field)
      ?.header ?? null;
  const location = column === null ? row : `${row}, column "${column}"`;
  return { row, column, message: `${rowLabel} ${location}: ${message}` };
}

function hasSplitValue(body: SheetBody, { cells }: SheetRow): boolean {
  const headerCells = body.header.row.cells;
  return (
    body.isCommaSeparated === true &&
    cells.length > headerCells.length &&
    cells.findLastIndex(Boolean) > headerCells.findLastIndex(Boolean)
  );
}

/** Reads each row into `rowSchema`. A row with an error is left out of `rows`. */
export function parseRows<Row>(
  body: SheetBody,
  rowSchema: z.ZodType<Row>,
  line: LineExtent
): ParsedRows<Row> {
  const fieldParsers = body.header.columns.map((column) => {
    const cells = body.rows.map((row) => row.cells[column.index] ?? '');
    const parseCell = createCellParser(column, cells, line);
    return { field: column.definition.field, index: column.index, parseCell };
  });

  function parseRow(row: SheetRow): { value: Row } | FieldProblem[] {
    if (hasSplitValue(body, row)) return [{ message: SPLIT_VALUE_MESSAGE }];

    const record: Record<string, unknown> = {};
    const problems: FieldProblem[] = [];
    for (const { field, index, parseCell } of fieldParsers) {
      const cell = parseCell(row.cells[index] ?? '');
      if ('error' in cell) problems.push({ field, message: cell.error });
      else record[field] = cell.value;
    }
    if (problems.length > 0) return problems;

    const result = rowSchema.safeParse(record);
    if (result.success) return { value: result.data };
    return result.error.issues.map(({ path, message }) => ({
      field: path.join('.'),
      message,
    }));
  }

  const parsed: ParsedRows<Row> = { rows: [], rowNumbers: [], errors: [] };
  for (const row of body.rows) {
    const result = parseRow(row);
    if (Array.isArray(result)) {
      for (const problem of result)
        parsed.errors.push(createRowError(body, row.number, problem));
    } else {
      parsed.rows.push(result.value);
      parsed.rowNumbers.push(row.number);
    }
  }
  return parsed;
}

import { minBy } from 'es-toolkit';

import type { ColumnDefinition } from '../table-columns.ts';
import { quoteText, UnreadableFileError } from './file-errors.ts';
import type { SheetRow } from './sheet.ts';

/** The header is among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const MAX_COLUMN_COUNT = 1000;
const METRE_SUFFIXES = ['m', 'inm', 'metres', 'meters'];
const UNIT_SUFFIXES: Record<ColumnDefinition['type'], readonly string[]> = {
  text: [''],
  chainage: ['', 'km', 'inkm', ...METRE_SUFFIXES],
  permille: ['', '‰', 'in‰', 'permille', 'mmm', 'mkm'],
  degrees: ['', 'deg', 'degrees', 'dd', 'wgs84'],
};

export interface Column {
  readonly definition: ColumnDefinition;
  readonly index: number;
  /** As the file spells it. */
  readonly header: string;
  readonly isInMetres: boolean;
}

export interface Header {
  readonly row: SheetRow;
  readonly columns: readonly Column[];
  readonly missingColumns: readonly ColumnDefinition[];
}

/** Keeps `%` and `‰`, so that a column in percent is never read as per mille. */
function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%‰]/gu, '');
}

function matchColumns(
  { cells }: SheetRow,
  definition: ColumnDefinition,
  names: RegExp
): Column[] {
  return cells.slice(0, MAX_COLUMN_COUNT).flatMap((header, index) => {
    const text = normalizeHeader(header);
    const unit = UNIT_SUFFIXES[definition.type].find(
      (suffix) =>
        text.endsWith(suffix) &&
        names.test(text.slice(0, text.length - suffix.length))
    );
    if (unit === undefined) return [];
    return {
      definition,
      index,
      header,
      isInMetres: METRE_SUFFIXES.includes(unit),
    };
  });
}

function readHeader(
  row: SheetRow,
  definitions: readonly ColumnDefinition[]
): Header {
  const columns = definitions.flatMap((definition) => {
    const matches = matchColumns(row, definition, definition.names);
    if (matches.length > 0) return matches;
    return matchColumns(row, definition, definition.secondaryNames);
  });
  const missingColumns = definitions.filter(
    (definition) =>
      !definition.isOptional &&
      !columns.some((column) => column.definition === definition)
  );
  return { row, columns, missingColumns };
}

/** The first row that names the most required columns; undefined without rows. */
export function findHeader(
  rows: readonly SheetRow[],
  definitions: readonly ColumnDefinition[]
): Header | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => readHeader(row, definitions));
  return minBy(candidates, ({ missingColumns }) => missingColumns.length);
}

export function countMissingColumns(
  rows: readonly SheetRow[],
  definitions: readonly ColumnDefinition[]
): number {
  return (
    findHeader(rows, definitions)?.missingColumns.length ?? definitions.length
  );
}

export function assertHeaderUsable({
  row,
  columns,
  missingColumns,
}: Header): void {
  if (missingColumns.length > 0) {
    const expected = missingColumns
      .map(({ header, description }) => `"${header}" (${description})`)
      .join(' or ');
    const actual = quoteText(row.cells.filter(Boolean).join(', '));
    throw new UnreadableFileError(
      `The file has no column with the header ${expected}. Row ${row.number} holds ${actual}.`
    );
  }
  for (const [index, column] of columns.entries()) {
    const next = columns[index + 1];
    if (next?.definition !== column.definition) continue;
    throw new UnreadableFileError(
      `Row ${row.number}: the columns "${column.header}" and "${next.header}" could both be ${column.definition.description}. Rename or delete one.`
    );
  }
}

import { minBy } from 'es-toolkit';
import Papa from 'papaparse';

import type { ColumnDefinition } from '../table-columns.ts';
import { assertRowCount, UnreadableFileError } from './file-errors.ts';
import { countMissingColumns, HEADER_SEARCH_ROW_COUNT } from './find-header.ts';
import { hasContent, type Sheet, type SheetRow } from './sheet.ts';

const DELIMITERS = [',', ';', '\t', '|'] as const;

/** The delimiter that reveals the header. Decimal commas and title rows mislead Papa Parse's guess. */
function selectDelimiter(
  text: string,
  definitions: readonly ColumnDefinition[]
): string {
  return minBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    const rows = data.map((cells, index) => ({ number: index + 1, cells }));
    return countMissingColumns(rows, definitions);
  });
}

export function readCsv(
  fileText: string,
  definitions: readonly ColumnDefinition[]
): Sheet {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text, definitions);
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }) => {
      number += 1;
      if (errors.length > 0) {
        throw new UnreadableFileError(
          `Row ${number} has a quotation mark that is not closed or is misplaced.`
        );
      }
      const row = { number, cells: data.map((cell) => cell.trim()) };
      if (hasContent(row)) rows.push(row);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return {
    name: '',
    rowLabel: 'Row',
    rows,
    isCommaSeparated: delimiter === ',',
  };
}

import { StreamableFile } from '@nestjs/common';
import Papa from 'papaparse';

import { FORMULA_PREFIX } from './csv-formula.ts';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

export type CsvRow = readonly (string | number | null)[];

/**
 * A CSV download whose first row is the header. A string that a spreadsheet
 * would evaluate gets a leading apostrophe; a number is written unchanged.
 */
export function createCsvFile(
  fileName: string,
  rows: readonly CsvRow[]
): StreamableFile {
  const text = Papa.unparse([...rows], { escapeFormulae: FORMULA_PREFIX });
  const encodedName = encodeURIComponent(
    fileName.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-')
  );
  return new StreamableFile(Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename*=UTF-8''${encodedName}`,
  });
}

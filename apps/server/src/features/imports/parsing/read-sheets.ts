import { isUtf8 } from 'node:buffer';

import type { LineTable } from '@railhead/domain';

import { TABLE_COLUMNS } from '../table-columns.ts';
import { UnreadableFileError } from './file-errors.ts';
import { countMissingColumns } from './find-header.ts';
import { readCsv } from './read-csv.ts';
import { readGeoJson, readXml } from './read-geometry.ts';
import { readXlsx } from './read-xlsx.ts';
import type { Sheet } from './sheet.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/**
 * The sheets of a file that could hold `table`. The content decides the format,
 * because phone file pickers report unreliable names and types.
 */
export async function readSheets(
  content: Uint8Array,
  table: LineTable
): Promise<Sheet[]> {
  const definitions = TABLE_COLUMNS[table];
  if (ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length))) {
    const sheets = await readXlsx(content);
    const matchingSheets = sheets.filter(
      ({ rows }) => countMissingColumns(rows, definitions) === 0
    );
    return matchingSheets.length > 0 ? matchingSheets : sheets.slice(0, 1);
  }

  // UTF-16 without a byte order mark is valid UTF-8 with a NUL in every other byte.
  if (!isUtf8(content) || content.subarray(0, 2).includes(0)) {
    throw new UnreadableFileError(
      'The file is neither UTF-8 text nor an XLSX workbook. In your spreadsheet, save it as "CSV UTF-8" or XLSX.'
    );
  }
  const text = new TextDecoder().decode(content);
  const firstCharacter = text.trimStart()[0];
  if (firstCharacter !== '<' && firstCharacter !== '{')
    return [readCsv(text, definitions)];
  if (table !== 'alignment') {
    throw new UnreadableFileError(
      `The file is XML or JSON. Import ${table} from CSV or XLSX.`
    );
  }
  return firstCharacter === '<' ? readXml(text) : readGeoJson(text);
}

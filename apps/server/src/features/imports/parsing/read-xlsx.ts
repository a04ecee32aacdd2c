import { BYTES_PER_MB } from '@railhead/contracts';
import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { FileLimitError, UnreadableFileError } from './file-errors.ts';
import { hasContent, type Sheet } from './sheet.ts';

const MAX_UNPACKED_SIZE_MB = 200;

/** Reads the sizes from the directory of the archive, and unpacks nothing. */
function assertUnpackedSize(content: Uint8Array): void {
  let sizeBytes = 0;
  unzipSync(content, {
    filter: ({ originalSize }) => {
      sizeBytes += originalSize;
      return false;
    },
  });
  if (sizeBytes <= MAX_UNPACKED_SIZE_MB * BYTES_PER_MB) return;
  throw new FileLimitError(
    `The workbook is too large: it unpacks to more than ${MAX_UNPACKED_SIZE_MB} MB. Save the table as a file of its own.`
  );
}

export async function readXlsx(content: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(content);
    const worksheets = await readXlsxFile(Buffer.from(content));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      rowLabel: 'Row',
      rows: data
        .map((values, index) => ({
          number: index + 1,
          cells: values.map((value) => String(value ?? '')),
        }))
        .filter(hasContent),
    }));
  } catch (error) {
    if (error instanceof FileLimitError) throw error;
    throw new UnreadableFileError(
      'The file is a ZIP archive but not a readable XLSX workbook. Save it as XLSX or CSV, or unpack a KMZ to KML.'
    );
  }
}

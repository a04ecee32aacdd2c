import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type {
  DocumentExporter,
  PrintableDocument,
} from '@/core/adapters/files';

import { addByteOrderMark } from '../shared/csv-file';
import { getErrorCode } from './error-code';

const A4_SIZES_PT = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};
/** iOS ignores `@page` margins, and Android ignores these. */
const IOS_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
/** File names are limited to 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

function getExportFile(baseName: string, extension: string): File {
  const characters = [...baseName.replace(/[\s/\\:*?"<>|%#[\]]+/g, '-')];
  const safeName = characters.slice(0, MAX_BASE_NAME_LENGTH).join('');
  return new File(Paths.cache, `${safeName}.${extension}`);
}

async function renderPdf({
  html,
  title,
  orientation,
}: PrintableDocument): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    ...A4_SIZES_PT[orientation],
    margins: IOS_MARGINS_PT,
  });
  const file = getExportFile(title, 'pdf');
  await new File(uri).move(file, { overwrite: true });
  return file;
}

export const documentExporter: DocumentExporter = {
  async printDocument(document) {
    const { uri } = await renderPdf(document);
    try {
      await printAsync({ uri, orientation: document.orientation });
    } catch (error) {
      if (getErrorCode(error) !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  async savePdf(document) {
    const { uri } = await renderPdf(document);
    await shareAsync(uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },

  async saveCsv({ name, text }) {
    const file = getExportFile(name.replace(/\.csv$/, ''), 'csv');
    file.create({ overwrite: true });
    await file.write(addByteOrderMark(text));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};

import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documentExporter } from '@/platform/native/document-exporter';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = {
  html: '<p>Timetable</p>',
  title: 'Timetable 8/1',
  orientation: 'landscape',
};

beforeEach(async () => {
  const renderedFile = new File(Paths.cache, 'rendered.pdf');
  await renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
});

function rejectPrinting(code) {
  printAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('a landscape document is rendered on A4', async () => {
  await documentExporter.savePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: DOCUMENT.html, width: 842, height: 595 })
  );
});

test('a shared PDF is named after its title', async () => {
  await documentExporter.savePdf(DOCUMENT);

  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('Timetable-8-1.pdf');
});

test('closing the print dialog is not an error', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(
    documentExporter.printDocument(DOCUMENT)
  ).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(documentExporter.printDocument(DOCUMENT)).rejects.toThrow();
});

test('a shared CSV file starts with a byte order mark', async () => {
  await documentExporter.saveCsv({ name: 'stations.csv', text: 'a' });

  const bytes = await new File(shareAsync.mock.lastCall[0]).bytes();
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

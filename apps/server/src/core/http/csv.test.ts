import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { createCsvFile, type CsvRow } from './csv.ts';
import { unescapeFormula } from './csv-formula.ts';

async function formatRow(row: CsvRow) {
  return String(await buffer(createCsvFile('a.csv', [row]).getStream()));
}

test('the file is UTF-8 with a byte order mark', async () => {
  expect(await formatRow(['遂宁', null])).toBe('\ufeff遂宁,\r\n');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1\n+1'])(
  'the formula %j is written as text',
  async (formula) => {
    expect(await formatRow([formula])).toContain(`"'${formula}"`);
  }
);

test('a negative number stays a number', async () => {
  expect(await formatRow([-2.4])).toBe('\ufeff-2.4\r\n');
});

test('a file name cannot break the header', () => {
  const { disposition } = createCsvFile('Alès "a"\r\n.csv', []).getHeaders();
  expect(disposition).toBe("attachment; filename*=UTF-8''Al%C3%A8s-a-.csv");
});

test('unescaping keeps an apostrophe that belongs to the text', () => {
  expect(unescapeFormula("'s-Hertogenbosch")).toBe("'s-Hertogenbosch");
});

import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createPreview, type ImportJob } from './create-preview.ts';

const STATIONS = [
  { name: 'Alès', km: 12.35 },
  { name: '遂宁', km: 2 },
];

function previewFile(content: string | Uint8Array, job?: Partial<ImportJob>) {
  return createPreview({
    table: 'stations',
    line: { startKm: 0, endKm: 30 },
    content: Buffer.from(content),
    ...job,
  });
}

function formatWorksheet(rows: (string | number)[][]) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, columnIndex) => {
      const address = `${'ABC'[columnIndex]}${rowIndex + 1}`;
      const type = typeof value === 'number' ? 'n' : 'str';
      return `<c r="${address}" t="${type}"><v>${value}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A workbook with the sheets "First" and "Second". */
function createWorkbook(...sheets: (string | number)[][][]) {
  const namespace =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const relationships = [1, 2].map(
    (id) =>
      `<Relationship Id="r${id}" Type="${namespace}/worksheet" Target="worksheets/sheet${id}.xml"/>`
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${namespace}"><sheets><sheet name="First" sheetId="1" r:id="r1"/><sheet name="Second" sheetId="2" r:id="r2"/></sheets></workbook>`
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}</Relationships>`
    ),
    'xl/worksheets/sheet1.xml': strToU8(formatWorksheet(sheets[0] ?? [])),
    'xl/worksheets/sheet2.xml': strToU8(formatWorksheet(sheets[1] ?? [])),
  });
}

test.each([
  ['commas', 'name,km\nAlès,12.35\n遂宁,2'],
  ['semicolons and decimal commas', 'name;km\nAlès;12,350\n遂宁;2,000'],
  ['tabs', 'name\tkm\nAlès\t12.35\n遂宁\t2'],
  ['a byte order mark', '\ufeffname,km\nAlès,12.35\n遂宁,2'],
  ['mixed line ends', 'name,km\rAlès,12.35\r\n遂宁,2\n'],
  ['empty rows', 'name,km\n\nAlès,12.35\n,\n遂宁,2\n \n'],
  ['extra, reordered columns', 'no,km,name\n1,12.35,Alès\n2,2,遂宁'],
  ['title rows', 'Table 4, stations\n\nname;km\nAlès;12.35\n遂宁;2'],
  ['synonyms', ' STATION ,Chainage (km)\nAlès,12.35\n遂宁,2'],
  ['K notation', 'name,km\nAlès,K12+350\n遂宁,DK2+000'],
  ['a column in metres', 'name,Chainage (m)\nAlès,12350\n遂宁,2000'],
])('a file with %s gives the same stations', async (_variant, text) => {
  expect(await previewFile(text)).toMatchObject({ rows: STATIONS, errors: [] });
});

test.each([
  ['no content', '', 'empty'],
  ['only a header', 'name,km', 'no rows'],
  ['a missing column', 'name,height\nA,1', '"km"'],
  ['two chainage columns', 'name,km,chainage\nA,1,2', 'could both be'],
  ['two metre digits', 'name,km\nA,K12+35', 'three digits'],
  ['an unquoted decimal comma', 'name,km\nA,12,35', 'more values'],
  ['an unclosed quote', 'name,km\n"A,1\nB,2', 'quotation mark'],
  ['a NUL in a name', 'name,km\nA\0,1', 'cannot be stored'],
  ['Latin-1 text', Buffer.from('name,km\nAlès,1', 'latin1'), 'UTF-8'],
  ['UTF-16 text', Buffer.from('name,km\nA,1', 'utf16le'), 'UTF-8'],
  ['a damaged workbook', 'PK\x03\x04damaged', 'XLSX'],
])('the error for %s names the cause', async (_fault, content, cause) => {
  const { errors } = await previewFile(content);
  expect(errors).toMatchObject([{ message: expect.stringContaining(cause) }]);
});

test('an error names the row and column as the spreadsheet shows them', async () => {
  const { errors } = await previewFile('Title\n\nName,Chainage\nA,1\n\nB,31');
  expect(errors).toMatchObject([{ row: 6, column: 'Chainage' }]);
});

test('1,234 is ambiguous on a line that contains both readings', async () => {
  const line = { startKm: 0, endKm: 2000 };
  const { errors } = await previewFile('name;km\nA;998\nB;1,234', { line });
  expect(errors[0]?.message).toContain('ambiguous');
});

test('a gradient column in percent is not read as per mille', async () => {
  const text = 'from_km,to_km,Gradient (%)\n0,1,1.2';
  const { errors } = await previewFile(text, { table: 'gradients' });
  expect(errors[0]?.message).toContain('not %');
});

test('a gradient can have a typographic minus sign and a unit', async () => {
  const text = 'Start chainage;End chainage;Gradient\n0;1;−2,4 ‰';
  expect((await previewFile(text, { table: 'gradients' })).rows).toEqual([
    { fromKm: 0, toKm: 1, permille: -2.4 },
  ]);
});

test('tunnels need no name column', async () => {
  expect(
    (await previewFile('from_km,to_km\n1,2', { table: 'tunnels' })).rows
  ).toEqual([{ fromKm: 1, toKm: 2, name: null }]);
});

test('the sheet with the matching header is read from a workbook', async () => {
  const workbook = createWorkbook(
    [['Construction manual']],
    [['name', 'km'], ...STATIONS.map(({ name, km }) => [name, km])]
  );
  expect((await previewFile(workbook)).rows).toEqual(STATIONS);
});

test('empty rows of a workbook count towards the row number', async () => {
  const workbook = createWorkbook([[], ['name', 'km'], [], ['A', 31]]);
  expect((await previewFile(workbook)).errors).toMatchObject([{ row: 4 }]);
});

test('several matching sheets are offered as a choice', async () => {
  const rows = [
    ['name', 'km'],
    ['A', 1],
  ];
  expect(await previewFile(createWorkbook(rows, rows))).toMatchObject({
    rows: [],
    choices: [{ name: 'First' }, { name: 'Second' }],
  });
});

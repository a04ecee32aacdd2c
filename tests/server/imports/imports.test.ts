import { afterAll, expect, test } from 'vitest';

import {
  createFixReading,
  createTestLine,
  createTestTrain,
} from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin } = server;

function uploadFile(path, content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'table.csv');
  return admin.http.post(path, form);
}

test('a preview returns flat rows with the field names of the table', async () => {
  const { line } = await createTestLine(server);
  const { data } = await uploadFile(
    `/lines/${line.id}/imports/gradients/preview`,
    'from_km,to_km,permille\n0,1.5,-4'
  );
  expect(data).toMatchObject({
    rows: [{ fromKm: 0, toKm: 1.5, permille: -4 }],
    errors: [],
  });
});

test('a preview stores nothing', async () => {
  const { line } = await createTestLine(server);
  await uploadFile(
    `/lines/${line.id}/imports/stations/preview`,
    'name,km\nA,1'
  );
  expect(await admin.getJson(`/lines/${line.id}`)).toEqual(line);
});

test('an import replaces the table and keeps the id of a station that stays', async () => {
  const { line } = await createTestLine(server);
  await uploadFile(`/lines/${line.id}/imports/stations`, 'name,km\nSummit,28');
  expect((await admin.getJson(`/lines/${line.id}`)).stations).toEqual([
    { ...line.stations.at(-1), km: 28 },
  ]);
});

test('one invalid row prevents the whole import', async () => {
  const { line } = await createTestLine(server);
  const { status } = await uploadFile(
    `/lines/${line.id}/imports/stations`,
    'name,km\nA,1\nB,x'
  );
  expect(status).toBe(422);
  expect(await admin.getJson(`/lines/${line.id}`)).toEqual(line);
});

test('an import leaves stored fixes unchanged', async () => {
  const { line, dispatcher } = await createTestLine(server);
  const { train, driver } = await createTestTrain(server, line);
  const fixes = [createFixReading(line, 5, server.getNowMs())];
  await driver.postJson('/fixes', { trainId: train.id, fixes });
  await uploadFile(
    `/lines/${line.id}/imports/gradients`,
    'from_km,to_km,permille\n0,30,25'
  );
  const { items } = await dispatcher.getJson(`/trains/${train.id}/fixes`);
  expect(items).toMatchObject([{ gradient: 4 }]);
});

test.each(['alignment', 'stations', 'gradients', 'tunnels'])(
  'the export of the %s imports unchanged',
  async (table) => {
    const stations = [{ name: '=遂宁, "West"', km: 1 }];
    const { line } = await createTestLine(server, { stations });
    const { data } = await uploadFile(
      `/lines/${line.id}/imports/${table}/preview`,
      await admin.getJson(`/lines/${line.id}/exports/${table}`)
    );
    expect(line[table]).toMatchObject(data.rows);
  }
);

test('the export of an empty table is its template', async () => {
  const { line } = await createTestLine(server, { tunnels: [] });
  expect(await admin.getJson(`/lines/${line.id}/exports/tunnels`)).toBe(
    'from_km,to_km,name\r\n'
  );
});

test.each([
  ['20 MB', 'x'.repeat(20 * 1024 * 1024 + 1)],
  ['200,000 rows', `name,km\n${'A,1\n'.repeat(200_001)}`],
])('a file over %s is refused', async (_limit, content) => {
  const { line } = await createTestLine(server);
  expect(
    await uploadFile(`/lines/${line.id}/imports/stations/preview`, content)
  ).toMatchObject({ status: 413, data: { code: 'too_large' } });
});

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

function createUnit(name, key) {
  return server.admin.http.post(
    '/units',
    { name },
    { headers: { 'Idempotency-Key': key } }
  );
}

test('concurrent requests with one key return the same record', async () => {
  const [first, second] = await Promise.all([
    createUnit('Bridges', 'key-1'),
    createUnit('Bridges', 'key-1'),
  ]);
  expect([first.status, second.status]).toEqual([201, 201]);
  expect(second.data).toEqual(first.data);
});

test('a key reused with a different body is refused', async () => {
  await createUnit('Signals', 'key-2');
  expect(await createUnit('Drainage', 'key-2')).toMatchObject({
    status: 409,
    data: { code: 'idempotency_key_reused' },
  });
});

test('the key of a refused request can be reused', async () => {
  await createUnit('Ballast', 'key-3');
  await createUnit('Ballast', 'key-4');
  expect((await createUnit('Welding', 'key-4')).status).toBe(201);
});

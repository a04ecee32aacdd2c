import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@railhead/domain';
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
  await server.admin.http.patch(
    `/units/${randomUUID()}`,
    { name: 'Ballast' },
    { headers: { 'Idempotency-Key': 'key-3' } }
  );
  expect((await createUnit('Welding', 'key-3')).status).toBe(201);
});

test('a deeply nested body with a key is refused', async () => {
  const nesting = '['.repeat(100_000) + ']'.repeat(100_000);
  const response = await server.admin.http.post(
    '/units',
    Buffer.from(`{"name":"Survey","unknownField":${nesting}}`),
    {
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': 'key-5',
      },
    }
  );
  expect(response.status).toBe(422);
});

test('a retry may list its fields in another order', async () => {
  const options = { headers: { 'Idempotency-Key': 'key-4' } };
  const { http } = server.admin;
  await http.post('/units', { name: 'Fencing', note: '' }, options);
  const retry = await http.post(
    '/units',
    { note: '', name: 'Fencing' },
    options
  );
  expect(retry.status).toBe(201);
});

test('a retry after 29 days returns the first response', async () => {
  const { data } = await createUnit('Catenary', 'key-6');
  await server.advanceTime(29 * MS_PER_DAY);
  expect(await createUnit('Catenary', 'key-6')).toMatchObject({
    status: 201,
    data,
  });
});

test('a retry after its response expired is not applied again', async () => {
  // Two steps, because a session ends after 30 days without a request.
  for (const dayCount of [29, 2]) {
    await createUnit('Tunnels', 'key-7');
    await server.advanceTime(dayCount * MS_PER_DAY);
  }
  expect(await createUnit('Tunnels', 'key-7')).toMatchObject({
    status: 409,
    data: { code: 'already_applied' },
  });
});

import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { noop, range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { createTestUser } from '../../support/test-line.ts';
import { putSeal } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';
import { TEST_IMAGE } from '../access/access-scenario.ts';
import { listFields } from '../fuzz/field-mutations.ts';

const server = await startTestServer();
afterAll(() => server.stop());

function createAdmin() {
  return createTestUser(server, { role: 'admin' });
}

function isBounded(schema) {
  if (schema.anyOf) return schema.anyOf.every(isBounded);
  if (schema.type === 'array') return 'maxItems' in schema;
  if (schema.type !== 'string') return true;
  return ['maxLength', 'enum', 'const', 'format', 'pattern'].some(
    (key) => key in schema
  );
}

/** Opens `count` uploads whose bodies never arrive. */
function startStalledUploads({ token }, count) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=a',
    Expect: '100-continue',
  };
  return range(count).map(() =>
    createRequest(`${server.url}/api/seal`, { method: 'PUT', headers }).on(
      'error',
      noop
    )
  );
}

async function waitForFirstResponse(requests) {
  const [response] = await Promise.any(
    requests.map((request) => once(request, 'response'))
  );
  return response;
}

test('every text and list in a JSON body has a limit', async () => {
  const { paths } = (await server.http.get('/openapi.json')).data;
  const fields = Object.entries(paths).flatMap(([path, operations]) =>
    Object.values(operations).flatMap(({ requestBody }) =>
      listFields(requestBody?.content['application/json']?.schema ?? {}, [path])
    )
  );
  expect(fields.filter(({ schema }) => !isBounded(schema))).toEqual([]);
});

test('the 51st socket of a user is refused', async () => {
  const admin = await createAdmin();
  await Promise.all(range(50).map(() => admin.connectSocket()));
  await expect(admin.connectSocket()).rejects.toMatchObject({
    data: { code: 'rate_limited' },
  });
});

test('an oversized event closes its socket', async () => {
  const socket = await server.admin.connectSocket();
  await expect(socket.emitWithAck('fix', 'x'.repeat(100_000))).rejects.toThrow(
    'disconnected'
  );
});

test('a page of more than 1,000 items is refused', async () => {
  expect((await server.admin.http.get('/units?limit=1001')).status).toBe(422);
});

test('the 11th concurrent upload of a user is refused', async () => {
  const uploads = startStalledUploads(await createAdmin(), 11);
  expect((await waitForFirstResponse(uploads)).statusCode).toBe(429);
});

test('an aborted upload releases its slot', async () => {
  const admin = await createAdmin();
  const uploads = startStalledUploads(admin, 11);
  await waitForFirstResponse(uploads);
  for (const upload of uploads) upload.destroy();
  await expect
    .poll(async () => (await putSeal(admin, TEST_IMAGE)).status)
    .toBe(200);
});

test('an upload that is aborted during authentication takes no slot', async () => {
  const admin = await createAdmin();
  await Promise.all(
    startStalledUploads(admin, 30).map(async (upload) => {
      await once(upload, 'continue');
      upload.destroy();
    })
  );
  await expect
    .poll(async () => (await putSeal(admin, TEST_IMAGE)).status)
    .toBe(200);
});

test('an aborted upload is not logged as a server error', () => {
  expect(server.readLog()).toBe('');
});

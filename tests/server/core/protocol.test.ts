import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('the health route needs no token', async () => {
  expect((await server.http.get('/health')).status).toBe(200);
});

test('every documented route declares its access rule', async () => {
  const { paths } = (await server.http.get('/openapi.json')).data;
  const operations = Object.values(paths).flatMap(Object.values);
  expect(paths['/api/units'].post['x-access']).toEqual(['admin']);
  expect(operations.filter((operation) => !operation['x-access'])).toEqual([]);
});

test('malformed JSON is refused', async () => {
  const response = await server.admin.http.post(
    '/units',
    Buffer.from('{"name":'),
    {
      headers: { 'Content-Type': 'application/json' },
    }
  );
  expect(response).toMatchObject({
    status: 422,
    data: { code: 'invalid_input' },
  });
});

test('an oversized body is refused', async () => {
  const response = await server.admin.http.post('/units', {
    name: 'x'.repeat(5_000_000),
  });
  expect(response).toMatchObject({ status: 413, data: { code: 'too_large' } });
});

test('a refusal names the invalid field', async () => {
  const response = await server.admin.http.post('/units', { name: 'a\0b' });
  expect(response.data.fieldErrors).toMatchObject([{ path: 'name' }]);
});

test('an unknown route is refused in the error format', async () => {
  expect(await server.http.get('/missing')).toMatchObject({
    status: 404,
    data: { code: 'not_found' },
  });
});

test('an unknown event is acknowledged with a refusal', async () => {
  const socket = await server.admin.connectSocket();
  expect(await socket.emitWithAck('missing', {})).toMatchObject({
    ok: false,
    code: 'not_found',
  });
});

test('an API response forbids caching', async () => {
  const { headers } = await server.admin.http.get('/me');
  expect(headers['cache-control']).toBe('no-store');
});

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('the next page continues after the cursor', async () => {
  for (const name of ['C', 'A', 'B'])
    await server.admin.postJson('/units', { name });
  const { nextCursor } = await server.admin.getJson('/units', { limit: 2 });
  const page = await server.admin.getJson('/units', {
    limit: 2,
    cursor: nextCursor,
  });
  expect(page).toMatchObject({ items: [{ name: 'C' }], nextCursor: null });
});

test('a malformed cursor is refused', async () => {
  expect((await server.admin.http.get('/units?cursor=abc')).status).toBe(422);
});

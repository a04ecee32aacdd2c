import { afterAll, expect, test } from 'vitest';

import { startIsolatedServer } from '../../support/isolated-server.ts';
import { createTestUser } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin } = server;

function updateOwnUser({ http, user }, fields) {
  return http.patch(`/users/${user.id}`, fields);
}

test.each([{ active: false }, { role: null }])(
  'the last administrator cannot be changed to %j',
  async (fields) => {
    expect(await updateOwnUser(admin, fields)).toMatchObject({
      status: 409,
      data: { code: 'last_admin' },
    });
  }
);

test('one of two administrators remains when both resign at once', async () => {
  const isolatedServer = await startIsolatedServer();
  const secondAdmin = await createTestUser(isolatedServer, { role: 'admin' });
  const responses = await Promise.all(
    [isolatedServer.admin, secondAdmin].map((session) =>
      updateOwnUser(session, { role: null })
    )
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

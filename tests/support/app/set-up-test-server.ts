import { startTestServer } from '../test-server.ts';

/**
 * Runs one server for the tests of a file. Jest has no top-level await, so the
 * returned object is empty until the first `beforeAll` hook has run.
 */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  afterAll(() => server.stop());
  return server;
}

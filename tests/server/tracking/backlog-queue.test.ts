import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { holdLineLock } from '../../support/line-lock.ts';
import { createTestLine } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('a backlog past the limit of the queue is refused without waiting', async () => {
  const { line } = await createTestLine(server);
  const terminal = await connectTestTerminal(server, line);
  const releaseLock = await holdLineLock(server, line.id);
  const statuses = [];

  const uploads = range(270).map(async () => {
    const { status } = await terminal.uploadBacklog([
      terminal.createReading(5),
    ]);
    statuses.push(status);
  });

  await expect.poll(() => statuses).toContain(429);
  await releaseLock();
  await Promise.all(uploads);
});

import { expect, onTestFinished, test } from 'vitest';

import { startProductionServer } from '../../support/production-server.ts';
import { startServerProcess } from '../../support/server-process.ts';
import { listOpenAlarms } from '../../support/test-alarms.ts';
import { createZonedLine } from './zoned-line.ts';

test('one entry is one alarm across a server restart', async () => {
  const server = await startProductionServer();
  onTestFinished(() => server.stop());
  const { dispatcher, terminal } = await createZonedLine({
    ...server,
    getNowMs: Date.now,
  });
  await terminal.sendFix(10);

  await server.serverProcess.stop();
  server.serverProcess = await startServerProcess(server.settings);
  const { data } = await terminal.uploadBacklog([
    terminal.createReading(10.01),
  ]);

  expect(data.acceptedCount).toBe(1);
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { holdLineLock } from '../support/line-lock.ts';
import { startProductionServer } from '../support/production-server.ts';
import {
  createFixReading,
  createTestLineWithTrain,
} from '../support/test-line.ts';
import { issueTestOrder } from '../support/test-orders.ts';

async function startScenario() {
  const server = await startProductionServer();
  onTestFinished(() => server.stop());
  return { server, ...(await createTestLineWithTrain(server)) };
}

async function countWaitingWriters(server) {
  const rows = await server.runQuery(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`
  );
  return rows.length;
}

/** Returns the result of a write that is waiting for the line lock at SIGTERM. */
async function terminateDuringWrite({ server, line }, sendTwoWrites) {
  const releaseLock = await holdLineLock(server, line.id);
  // The alarm monitor may wait too, so only a second writer proves that a write arrived.
  const result = Promise.any(sendTwoWrites());
  await expect.poll(() => countWaitingWriters(server)).toBeGreaterThan(1);
  const exitCode = server.serverProcess.stop('SIGTERM');
  await releaseLock();
  return { result: await result, exitCode: await exitCode };
}

test('a request in progress at SIGTERM is answered', async () => {
  const scenario = await startScenario();
  expect(
    await terminateDuringWrite(scenario, () => [
      issueTestOrder(scenario),
      issueTestOrder(scenario),
    ])
  ).toMatchObject({ result: { kind: 'running' }, exitCode: 0 });
});

test('an event in progress at SIGTERM is acknowledged', async () => {
  const scenario = await startScenario();
  const order = await issueTestOrder(scenario);
  const socket = await scenario.driver.connectSocket();
  const reading = createFixReading(scenario.line, 5, Date.now());
  expect(
    await terminateDuringWrite(scenario, () => [
      socket.emitWithAck('order:confirm', { orderId: order.id }),
      socket.emitWithAck('fix', { trainId: scenario.train.id, ...reading }),
    ])
  ).toMatchObject({ result: { ok: true }, exitCode: 0 });
});

test('a request that never completes does not prevent the exit', async () => {
  const { server } = await startScenario();
  const request = createRequest(`${server.url}/api/auth/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  }).on('error', noop);
  await once(request, 'continue');
  expect(await server.serverProcess.stop('SIGTERM')).toBe(0);
});

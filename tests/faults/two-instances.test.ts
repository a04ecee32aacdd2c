import { ApiSession } from '@railhead/dev-support/api-session';
import { afterAll, expect, test } from 'vitest';

import { findFreePort } from '../support/free-port.ts';
import { startProductionServer } from '../support/production-server.ts';
import { recordEvents } from '../support/record-events.ts';
import { startServerProcess } from '../support/server-process.ts';
import { expectRecovery } from './support/expect-recovery.ts';
import { createMixedLoad } from './support/mixed-load.ts';
import { startRedisServer } from './support/redis-server.ts';

const redisPort = await findFreePort();
let redis = await startRedisServer(redisPort);
afterAll(() => redis.stop());
const server = await startProductionServer({ REDIS_URL: redis.url });
afterAll(() => server.stop());
const secondSettings = {
  ...server.settings,
  PORT: String(await findFreePort()),
};
let secondInstance = await startServerProcess(secondSettings);
afterAll(() => secondInstance.stop());
const load = await createMixedLoad(server, secondInstance.url);
afterAll(() => load.stop());
const [, secondDispatcher] = load.dispatchers;
const [firstTerminal, secondTerminal] = load.terminals;

function routeSecondClients(url) {
  for (const { link } of [secondDispatcher, secondTerminal, load.crew])
    link.changeTarget(url);
}

/** Waits for an event, which a snapshot cannot replace. */
function expectPositionEvent(dispatcher, terminal) {
  const events = recordEvents(dispatcher.socket, 'position');
  return expect
    .poll(() => events.flat().map(({ trainId }) => trainId))
    .toContain(terminal.train.id);
}

test('events reach the clients of the other instance', async () => {
  await load.runFault(() =>
    expectPositionEvent(secondDispatcher, firstTerminal)
  );
  await expectRecovery(load);
});

test('an instance serves its own clients while Redis is stalled', async () => {
  await load.runFault(async () => {
    redis.sendSignal('SIGSTOP');
    await expectPositionEvent(secondDispatcher, secondTerminal);
    redis.sendSignal('SIGCONT');
  });
  await expectRecovery(load);
});

test('an instance starts and serves its own clients while Redis is down', async () => {
  await load.runFault(async () => {
    await redis.stop();
    await secondInstance.stop();
    secondInstance = await startServerProcess(secondSettings);
    await expectPositionEvent(secondDispatcher, secondTerminal);
    redis = await startRedisServer(redisPort);
  });
  await expectRecovery(load);
});

test('a sign-out during a Redis outage closes the socket on the other instance', async () => {
  const session = await server.signIn(load.inspector.user.email);
  const socket = await new ApiSession(
    secondInstance.url,
    session
  ).connectSocket();
  await redis.stop();
  await session.http.delete('/me/session');
  redis = await startRedisServer(redisPort);
  await expect.poll(() => socket.connected).toBe(false);
});

test('the site recovers on one instance when the other is killed', async () => {
  await load.runFault(async () => {
    await expectPositionEvent(secondDispatcher, firstTerminal);
    await load.waitForAcknowledgements(1);
    await secondInstance.stop('SIGKILL');
    routeSecondClients(server.url);
    await load.waitForFixes(8);
  });
  await expectRecovery(load);
});

import { createInspectedLine } from '../../support/test-hazard.ts';
import {
  createTestCrew,
  createTestTrain,
  createTestUser,
} from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import { startAppClient } from './app-client.ts';
import { startTerminalClient } from './terminal-client.ts';

/** Creates a line, and starts its clients, split between `server` and `secondUrl`. */
export async function startSite(server, secondUrl = server.url) {
  await uploadTestSeal(server);
  const { line, ...sessions } = await createInspectedLine(server, {
    tunnels: [],
  });
  const secondDispatcher = await createTestUser(server, {
    role: 'dispatcher',
    lineId: line.id,
  });
  const startTerminal = async (code, url) =>
    startTerminalClient(await createTestTrain(server, line, code), url);

  const dispatchers = [
    await startAppClient(sessions.dispatcher, server.url),
    await startAppClient(secondDispatcher, secondUrl),
  ];
  const terminals = [
    await startTerminal('57001', server.url),
    await startTerminal('57002', secondUrl),
  ];
  const inspector = await startAppClient(sessions.inspector, server.url);
  const crew = await startAppClient(
    await createTestCrew(server, line),
    secondUrl
  );
  const clients = [...dispatchers, ...terminals, inspector, crew];

  return {
    server,
    line,
    dispatchers,
    terminals,
    inspector,
    crew,
    clients,
    /** Its driver never connects, so each of its orders becomes overdue. */
    offlineTrain: (await createTestTrain(server, line, '57003')).train,
    stop: () => clients.forEach((client) => client.stop()),
  };
}

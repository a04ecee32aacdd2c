import { ApiSession } from '@railhead/dev-support/api-session';
import { MS_PER_MINUTE } from '@railhead/domain';
import { omit } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createUniqueEmail } from '../../support/test-line.ts';
import {
  confirmTestOrder,
  issueTestOrder,
  uploadTestSeal,
} from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';
import {
  createRecords,
  createStaffedLine,
  LINE_ROLES,
} from './access-scenario.ts';
import {
  ALL_CALLERS,
  CLIENT_EVENT_ACCESS,
  ROUTE_ACCESS,
  SERVER_EVENT_ACCESS,
} from './access-table.ts';

const PLACEHOLDER = /\{(\w+)\}/g;

const server = await startTestServer({
  REQUEST_RATE_LIMIT_PER_MINUTE: '100000',
});
afterAll(() => server.stop());
await uploadTestSeal(server);

async function createScenario() {
  const staffedLine = await createStaffedLine(server);
  const otherLine = await createStaffedLine(server);
  return {
    records: await createRecords(server, staffedLine),
    callers: {
      ...staffedLine.sessions,
      noRole: await server.signIn(createUniqueEmail()),
      noToken: new ApiSession(server.url, {}),
    },
    otherLineUsers: LINE_ROLES.map((role) => otherLine.sessions[role]),
  };
}

/** Units belong to no line, and the other omitted values are not records. */
function findLineRecordIds({ ids }, content) {
  const text = JSON.stringify(content);
  return Object.values(omit(ids, ['unit', 'date', 'table', 'token'])).filter(
    (id) => text.includes(id)
  );
}

function normalizeRoute(route) {
  return route
    .replace(/\?.*/, '')
    .replace(' /api', ' ')
    .replace(PLACEHOLDER, '{}');
}

const readOnlyScenario = await createScenario();
const writableScenario = await createScenario();

test('the table lists exactly the routes of the OpenAPI document', async () => {
  const { paths } = (await server.http.get('/openapi.json')).data;
  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`)
  );
  expect(new Set(ROUTE_ACCESS.map(([route]) => normalizeRoute(route)))).toEqual(
    new Set(documentedRoutes.map(normalizeRoute))
  );
});

describe.each(ROUTE_ACCESS)('%s', (route, admittedCallers, createBody) => {
  const [method, pathTemplate] = route.split(' ');
  const isRead = method === 'GET';

  /** Signing out would end the sessions that the other tests use. */
  function selectScenario(sharedScenario) {
    return route === 'DELETE /me/session' ? createScenario() : sharedScenario;
  }

  function createRequest(records) {
    const path = pathTemplate.replace(
      PLACEHOLDER,
      (_, name) => records.ids[name]
    );
    return {
      method,
      url: path.startsWith('/.well-known') ? server.url + path : path,
      data: isRead ? undefined : (createBody?.(records) ?? {}),
    };
  }

  test('neither reveals nor changes a record for a user of another line', async () => {
    const { records, otherLineUsers } = await selectScenario(readOnlyScenario);
    const request = createRequest(records);
    // A filter in the query string may yield an empty list instead of a refusal.
    const target = [request.url.replace(/\?.*/, ''), request.data];
    const namesRecord = findLineRecordIds(records, target).length > 0;
    for (const { http, user } of otherLineUsers) {
      const { status, data } = await http.request(request);
      expect(findLineRecordIds(records, data), user.role).toEqual([]);
      if (namesRecord)
        expect(status, user.role).toBeOneOf([403, 404, 409, 422]);
    }
  });

  test(`admits only ${admittedCallers.join(', ')}`, async () => {
    const { records, callers } = await selectScenario(
      isRead ? readOnlyScenario : writableScenario
    );
    // One successful read proves that the placeholders name real records.
    const recordReader = isRead && route.includes('{') && admittedCallers[0];
    for (const caller of ALL_CALLERS) {
      const { status } = await callers[caller].http.request(
        createRequest(records)
      );
      if (!admittedCallers.includes(caller))
        expect(status, caller).toBe(caller === 'noToken' ? 401 : 403);
      else if (caller === recordReader) expect(status, caller).toBe(200);
      else expect(status, caller).not.toBeOneOf([401, 403, 500]);
    }
  });
});

describe.each(CLIENT_EVENT_ACCESS)(
  'event %s',
  (name, admittedCallers, createPayload) => {
    let scenario;
    beforeAll(async () => {
      scenario = await createScenario();
    });

    async function isEventAccepted(session) {
      const socket = await session.connectSocket().catch(() => null);
      const reply = await socket?.emitWithAck(
        name,
        createPayload(scenario.records)
      );
      return reply?.ok ?? false;
    }

    test('is refused for a user of another line', async () => {
      for (const session of scenario.otherLineUsers)
        expect(await isEventAccepted(session), session.user.role).toBe(false);
    });

    test(`admits only ${admittedCallers.join(', ')}`, async () => {
      for (const caller of ALL_CALLERS) {
        expect(await isEventAccepted(scenario.callers[caller]), caller).toBe(
          admittedCallers.includes(caller)
        );
      }
    });
  }
);

async function causeEveryEvent(staffedLine) {
  const { line, train, sessions } = staffedLine;
  const context = { ...sessions, train };
  const { ids, fix } = await createRecords(server, staffedLine);
  await sessions.driver.postJson('/fixes', {
    trainId: train.id,
    fixes: [
      { ...fix, time: new Date(server.getNowMs() + 1000), accuracyM: 99 },
    ],
  });
  await server.advanceTime(3 * MS_PER_MINUTE);
  const correction = await issueTestOrder(context, {
    supersedesOrderId: ids.order,
  });
  await confirmTestOrder(context, correction);
  await sessions.admin.patchJson(`/trains/${train.id}`, { code: '57002' });
  await sessions.admin.patchJson(`/lines/${line.id}`, { endKm: 31 });
}

test('each server event reaches only its roles, on its own line', async () => {
  const staffedLine = await createStaffedLine(server);
  const otherLine = await createStaffedLine(server);
  const listeners = [
    ...Object.entries(staffedLine.sessions),
    ...LINE_ROLES.map((role) => ['otherLine', otherLine.sessions[role]]),
  ];
  const deliveries = new Set();
  for (const [label, session] of listeners) {
    const socket = await session.connectSocket();
    socket.onAny((name) => {
      if (name !== 'heartbeat') deliveries.add(`${name} to ${label}`);
    });
  }

  await causeEveryEvent(staffedLine);

  const expected = Object.entries(SERVER_EVENT_ACCESS).flatMap(
    ([name, roles]) => roles.map((role) => `${name} to ${role}`)
  );
  await expect.poll(() => deliveries).toEqual(new Set(expected));
});

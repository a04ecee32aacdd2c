import {
  constructionPlanSchema,
  createPageSchema,
  dispatchOrderSchema,
  hazardSchema,
  positionFixSchema,
  runningPlanSchema,
  snapshotSchema,
} from '@railhead/contracts';
import { MS_PER_DAY } from '@railhead/domain';
import { partition } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';

import { uploadTestSeal } from '../../support/test-orders.ts';
import { startTestServer } from '../../support/test-server.ts';
import { createRecords, createStaffedLine } from '../access/access-scenario.ts';
import { CLIENT_EVENT_ACCESS } from '../access/access-table.ts';
import { listDocumentedRoutes } from './documented-routes.ts';
import {
  applyMutation,
  describeMutation,
  inferSchema,
  listFields,
  listMutations,
} from './field-mutations.ts';

const EXPECTED_STATUSES = [
  200, 201, 202, 204, 401, 403, 404, 409, 413, 422, 429,
];

// Each accepted import starts a worker thread.
vi.setConfig({ testTimeout: 180_000 });

const server = await startTestServer({
  REQUEST_RATE_LIMIT_PER_MINUTE: '1000000',
  IOS_APP_IDS: 'TEAM.com.example.railhead',
  ANDROID_PACKAGE_NAME: 'com.example.railhead',
});
afterAll(() => server.stop());
await uploadTestSeal(server);
const staffedLine = await createStaffedLine(server);
const context = {
  server,
  ...staffedLine,
  ...(await createRecords(server, staffedLine)),
};
const otherRecords = await createRecords(
  server,
  await createStaffedLine(server)
);
const recordIds = [
  'hazard',
  'line',
  'order',
  'train',
  'user',
  'workSite',
  'zone',
].map((name) => otherRecords.ids[name]);
const routes = await listDocumentedRoutes(context);
const [reads, writes] = partition(routes, ({ isRead }) => isRead);

function expectKnownStatus({ status }, description) {
  expect.soft(status, description).toBeOneOf(EXPECTED_STATUSES);
}

async function listInvalidFiles(file) {
  const [randomBytes] = await fc.sample(fc.uint8Array({ minLength: 100 }), 1);
  const truncatedFile = file.subarray(0, file.length / 2);
  return [
    Buffer.alloc(0),
    truncatedFile,
    Buffer.concat([truncatedFile, randomBytes]),
  ];
}

// Reads follow the writes, so that they meet the extreme values that were accepted.
test.each([...writes, ...reads])(
  '$name answers each invalid field without a server error',
  async (route) => {
    const { status, data } = await route.sendRequest(
      await route.createRequest()
    );
    expect(status, `the valid request: ${data.message}`).toBeLessThan(300);

    let request = await route.createRequest();
    const fields = route.listRequestFields(request);
    for (const mutation of await listMutations(fields, recordIds)) {
      const response = await route.sendRequest(
        applyMutation(request, mutation)
      );
      expectKnownStatus(response, describeMutation(mutation));
      // An accepted write can leave its record in a state that refuses the next one.
      if (response.status < 300) request = await route.createRequest();
    }
  }
);

test.each(routes.filter(({ isUpload }) => isUpload))(
  '$name answers each invalid file without a server error',
  async (route) => {
    const request = await route.createRequest();
    const files = await listInvalidFiles(request.file);
    for (const [index, file] of files.entries())
      expectKnownStatus(
        await route.sendRequest({ ...request, file }),
        `files[${index}]`
      );
  }
);

test.each(routes.filter(({ isUpload }) => isUpload))(
  '$name refuses malformed form data',
  async (route) => {
    const request = {
      ...(await route.createRequest()),
      file: null,
      body: '--a',
    };
    for (const contentType of [
      'multipart/form-data',
      'multipart/form-data; boundary=a',
      'multipart/mixed',
    ]) {
      const { status } = await route.sendRequest({ ...request, contentType });
      expect.soft(status, contentType).toBe(422);
    }
  }
);

test.each(routes.filter(({ isPaged }) => isPaged))(
  '$name answers each altered cursor without a server error',
  async (route) => {
    const request = await route.createRequest();
    const readPage = (cursor) =>
      route.sendRequest({
        ...request,
        query: { ...request.query, limit: 1, cursor },
      });
    const { nextCursor } = (await readPage()).data;
    const json = Buffer.from(nextCursor ?? '', 'base64url').toString();
    const key = json.startsWith('{') ? JSON.parse(json) : {};

    const fields = listFields(inferSchema(key), ['key']);
    for (const mutation of await listMutations(fields, [])) {
      const alteredJson = JSON.stringify(applyMutation({ key }, mutation).key);
      const cursor = Buffer.from(alteredJson ?? '').toString('base64url');
      expectKnownStatus(await readPage(cursor), describeMutation(mutation));
    }
  }
);

test.each(['/lines', '/trains', '/units', '/users'])(
  'each accepted name is a valid cursor of %s',
  async (path) => {
    let cursor;
    do {
      const { status, data } = await server.admin.http.get(path, {
        params: { limit: 1, cursor },
      });
      expect(status).toBe(200);
      cursor = data.nextCursor;
    } while (cursor);
  }
);

test.each(CLIENT_EVENT_ACCESS)(
  'the event %s answers each invalid field without a server error',
  async (name, [role], createPayload) => {
    const socket = await context.sessions[role].connectSocket();
    const payload = createPayload(context);
    expect(await socket.emitWithAck(name, payload)).toMatchObject({ ok: true });

    const fields = listFields(inferSchema(payload), ['payload']);
    for (const mutation of await listMutations(fields, recordIds)) {
      const reply = await socket.emitWithAck(
        name,
        applyMutation({ payload }, mutation).payload
      );
      expect
        .soft(reply.code, describeMutation(mutation))
        .not.toBe('internal_error');
    }
  }
);

test.each([
  ['snapshot', `/lines/${context.line.id}/snapshot`, snapshotSchema],
  [
    'fixes',
    `/trains/${context.train.id}/fixes`,
    createPageSchema(positionFixSchema),
  ],
  ['hazards', '/hazards', createPageSchema(hazardSchema)],
  ['orders', '/orders', createPageSchema(dispatchOrderSchema)],
  ['plans', '/plans', createPageSchema(constructionPlanSchema)],
  ['trips', '/running-plans', createPageSchema(runningPlanSchema)],
])(
  'no accepted value makes the %s unreadable for the app',
  async (_name, path, schema) => {
    const body = await context.sessions.dispatcher.getJson(path, {
      limit: 1000,
    });
    expect(schema.safeParse(body).error).toBeUndefined();
  }
);

test('no accepted value makes a scheduled task fail', async () => {
  await server.advanceTime(MS_PER_DAY);
  expect(server.readLog()).toBe('');
});

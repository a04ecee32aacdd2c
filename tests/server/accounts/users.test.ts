import { afterAll, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createTestCrew,
  createTestLine,
  createTestUser,
  createUniqueEmail,
} from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { admin } = server;

const { line, dispatcher } = await createTestLine(server);

function createUser(role) {
  return createTestUser(server, { role, lineId: line.id });
}

function updateUser({ user }, fields) {
  return admin.http.patch(`/users/${user.id}`, fields);
}

test('users awaiting assignment come first and deactivated ones last', async () => {
  const createNamedUser = (name, role) =>
    admin.postJson('/users', { email: createUniqueEmail(), name, role });
  const user = await createNamedUser('Sorted A', 'admin');
  await updateUser({ user }, { active: false });
  await createNamedUser('Sorted B', 'admin');
  await createNamedUser('Sorted C', null);

  const query = { search: 'sorted', limit: 2 };
  const first = await admin.getJson('/users', query);
  const second = await admin.getJson('/users', {
    ...query,
    cursor: first.nextCursor,
  });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'Sorted C',
    'Sorted B',
    'Sorted A',
  ]);
});

test('adding an address that awaits assignment assigns that user', async () => {
  const session = await server.signIn(createUniqueEmail());
  await admin.postJson('/users', {
    email: session.user.email.toUpperCase(),
    name: 'Ida',
    role: 'inspector',
    lineId: line.id,
  });
  expect(await session.getJson('/me')).toMatchObject({ role: 'inspector' });
});

test('two users cannot share an address', async () => {
  const inspector = await createUser('inspector');
  const { email } = dispatcher.user;
  expect((await updateUser(inspector, { email })).status).toBe(409);
});

test('the unit role needs a unit', async () => {
  const { data } = await updateUser(await createUser('driver'), {
    role: 'unit',
  });
  expect(data.fieldErrors).toMatchObject([{ path: 'unitId' }]);
});

test('a move to another line applies to an existing token', async () => {
  const other = await createTestLine(server);
  await updateUser(other.dispatcher, { lineId: line.id });
  const response = await other.dispatcher.http.get(`/lines/${other.line.id}`);
  expect(response.status).toBe(404);
});

test.each([
  [{ role: null }, 'session:changed'],
  [{ active: false }, 'session:ended'],
  [{ email: createUniqueEmail() }, 'session:ended'],
])('the change %j closes open sockets with %s', async (fields, eventName) => {
  const inspector = await createUser('inspector');
  const socket = await inspector.connectSocket();
  const events = recordEvents(socket, eventName);
  await updateUser(inspector, fields);
  await expect.poll(() => socket.connected).toBe(false);
  expect(events).toHaveLength(1);
});

test('a deactivated user cannot sign in', async () => {
  const inspector = await createUser('inspector');
  await updateUser(inspector, { active: false });
  await expect(server.signIn(inspector.user.email)).rejects.toThrow(
    'account_deactivated'
  );
});

test('reactivation does not restore an old token', async () => {
  const inspector = await createUser('inspector');
  await updateUser(inspector, { active: false });
  await updateUser(inspector, { active: true });
  expect((await inspector.http.get('/me')).status).toBe(401);
});

test('a user who becomes a driver keeps one session', async () => {
  const first = await createUser('inspector');
  const second = await server.signIn(first.user.email);
  await updateUser(first, { role: 'driver' });
  const responses = [await first.http.get('/me'), await second.http.get('/me')];
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a user can change their name but not their role', async () => {
  const inspector = await createUser('inspector');
  await inspector.patchJson('/me', { name: 'Ida', role: 'admin' });
  expect(await inspector.getJson('/me')).toMatchObject({
    name: 'Ida',
    role: 'inspector',
  });
});

test('two units can have the same name', async () => {
  await admin.postJson('/units', { name: 'Track gang 1' });
  const response = await admin.http.post('/units', { name: 'Track gang 1' });
  expect(response.status).toBe(201);
});

test('a unit can be renamed', async () => {
  const { id } = await admin.postJson('/units', { name: 'bridges' });
  const unit = await admin.patchJson(`/units/${id}`, { name: 'Bridges' });
  expect(unit).toEqual({ id, name: 'Bridges', active: true });
});

test('a unit with active users cannot be deactivated', async () => {
  const { user } = await createTestCrew(server, line);
  expect(
    await admin.http.patch(`/units/${user.unitId}`, { active: false })
  ).toMatchObject({ status: 409, data: { code: 'unit_has_users' } });
});

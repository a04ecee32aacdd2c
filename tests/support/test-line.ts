import { randomUUID } from 'node:crypto';

import type {
  CreateLine,
  CreateUser,
  Line,
  Snapshot,
  Train,
  Unit,
} from '@railhead/contracts';
import type { ApiSession } from '@railhead/dev-support/api-session';
import {
  generateAlignment,
  locateChainage,
} from '@railhead/dev-support/generated-alignment';
import { toIsoInstant } from '@railhead/domain';

const EXTENT = { startKm: 0, endKm: 30 };

const TEST_LINE = {
  ...EXTENT,
  timeZone: 'Asia/Shanghai',
  alignment: generateAlignment(EXTENT, 301),
  stations: [
    { name: 'West Depot', km: 1 },
    { name: 'East Yard', km: 8.5 },
    { name: 'Millbrook', km: 14 },
    { name: 'Summit', km: 29 },
  ],
  gradients: [
    { fromKm: 0, toKm: 11, permille: 4 },
    { fromKm: 11, toKm: 14.6, permille: 12 },
    { fromKm: 14.6, toKm: 20, permille: -2 },
  ],
  tunnels: [{ name: 'Pine Tunnel', fromKm: 15.3, toKm: 16.9 }],
};

export interface RunningServer {
  readonly admin: ApiSession;
  signIn(email: string): Promise<ApiSession>;
}

let lineCount = 0;

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a user and signs it in. */
export async function createTestUser(
  server: RunningServer,
  fields: Partial<CreateUser>
) {
  const email = createUniqueEmail();
  await server.admin.postJson('/users', {
    email,
    name: `Test ${fields.role}`,
    ...fields,
  });
  return server.signIn(email);
}

/** Creates a construction unit and returns the session of one member. */
export async function createTestCrew(
  server: RunningServer,
  line: Line,
  unitName = `Unit ${randomUUID().slice(0, 8)}`
) {
  const unit = await server.admin.postJson<Unit>('/units', { name: unitName });
  return createTestUser(server, {
    role: 'unit',
    lineId: line.id,
    unitId: unit.id,
  });
}

/** Creates a 30 km line with a dispatcher. Tests on separate lines are independent. */
export async function createTestLine(
  server: RunningServer,
  overrides: Partial<CreateLine> = {}
) {
  const name = `Valley Line ${++lineCount}`;
  const line = await server.admin.postJson<Line>('/lines', {
    ...TEST_LINE,
    name,
    ...overrides,
  });
  const dispatcher = await createTestUser(server, {
    role: 'dispatcher',
    lineId: line.id,
  });
  return { line, dispatcher };
}

/** Creates a train with a signed-in driver. */
export async function createTestTrain(
  server: RunningServer,
  line: Line,
  code = '57001'
) {
  const driver = await createTestUser(server, {
    role: 'driver',
    lineId: line.id,
  });
  const train = await server.admin.postJson<Train>('/trains', {
    lineId: line.id,
    code,
    driverUserId: driver.user.id,
  });
  return { train, driver };
}

/** An accurate GNSS reading on the centreline of `line`. */
export function createFixReading(line: Line, km: number, timeMs: number) {
  return {
    ...locateChainage(line.alignment, km),
    time: toIsoInstant(timeMs),
    accuracyM: 2,
  };
}

/** The live state of the line of `session`, as its role sees it. */
export function getSnapshot(session: ApiSession) {
  return session.getJson<Snapshot>(`/lines/${session.user.lineId}/snapshot`);
}

export async function createTestLineWithTrain(
  server: RunningServer,
  lineOverrides: Partial<CreateLine> = {}
) {
  const { line, dispatcher } = await createTestLine(server, lineOverrides);
  return { line, dispatcher, ...(await createTestTrain(server, line)) };
}

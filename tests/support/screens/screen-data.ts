import { TEST_LOGINS } from '@railhead/dev-support/test-logins';

import { seedConstructionPlans } from '../../../dev/server/src/demo/construction-plans.ts';
import { seedHazards } from '../../../dev/server/src/demo/hazards.ts';
import { seedLineAndUsers } from '../../../dev/server/src/demo/line-and-users.ts';
import { seedOrders } from '../../../dev/server/src/demo/orders.ts';
import { seedRunningPlans } from '../../../dev/server/src/demo/running-plans.ts';
import {
  createFixReading,
  createTestCrew,
  createTestLine,
  createTestUser,
} from '../test-line.ts';

const OVERDUE_ORDER_AGE_MS = 160_000;

/** Four readings, one a second, that end at `nowMs` and `km`. */
export function createRunReadings({ line, nowMs }, { km, velocityKmh }) {
  return [-3, -2, -1, 0].map((offsetSeconds) =>
    createFixReading(
      line,
      km + (velocityKmh * offsetSeconds) / 3600,
      nowMs + offsetSeconds * 1000
    )
  );
}

/** `runs` is in the order of `data.trains`. */
async function uploadRuns(data, runs) {
  for (const [index, { train, driver }] of data.trains.entries()) {
    const fixes = createRunReadings(data, runs[index]);
    await driver.postJson('/fixes', { trainId: train.id, fixes });
  }
}

async function findRecord(session, path, predicate = () => true) {
  return (await session.getJson(path)).items.find(predicate);
}

export async function seedNewInstall(server) {
  return {
    admin: server.admin,
    unassignedUser: await server.signIn('maximilian.oyelaran@example.com'),
  };
}

export async function seedEmptyLine(server) {
  const { line, dispatcher } = await createTestLine(server, {
    alignment: [],
    stations: [],
    gradients: [],
    tunnels: [],
  });
  const createUser = (role) =>
    createTestUser(server, { role, lineId: line.id });
  return {
    line,
    dispatcher,
    admin: server.admin,
    crew: await createTestCrew(server, line, 'Bridge Unit'),
    inspector: await createUser('inspector'),
    driver: await createUser('driver'),
  };
}

/** The data of `npm run dev` at the test clock's time, with the records that screens open. */
export async function seedDemoLine(server) {
  await server.admin.postJson('/users', {
    ...TEST_LOGINS.admin,
    role: 'admin',
  });
  const demo = {
    ...(await seedLineAndUsers(server)),
    nowMs: server.getNowMs(),
  };
  await seedHazards(demo);
  await seedOrders(demo);
  await seedConstructionPlans(demo);
  await seedRunningPlans(demo);
  await uploadRuns(demo, [
    { km: 10.2, velocityKmh: 40 },
    { km: 21.3, velocityKmh: -35 },
    { km: 2.4, velocityKmh: 25 },
  ]);

  const { dispatcher, trackCrew, trains } = demo;
  const findPlan = (status) =>
    findRecord(
      trackCrew,
      '/plans',
      (plan) => plan.type === 'daily' && plan.status === status
    );
  return {
    ...demo,
    ...trains[0],
    crew: trackCrew,
    approvedPlan: await findPlan('approved'),
    submittedPlan: await findRecord(demo.signalCrew, '/plans'),
    rejectedPlan: await findPlan('rejected'),
    constructionOrder: await findRecord(trackCrew, '/orders'),
    runningOrder: await findRecord(trains[0].driver, '/orders'),
    hazard: await findRecord(
      dispatcher,
      '/hazards',
      ({ risk }) => risk === 'high'
    ),
    trip: await findRecord(dispatcher, '/running-plans?date=2027-01-08'),
  };
}

/** The demo line with long and Chinese names. */
export async function seedRenamedLine(server) {
  const data = await seedDemoLine(server);
  const { line, crew, signalCrew, driver, inspector } = data;
  const namesByPath = {
    [`/lines/${line.id}`]:
      'North Valley Line, Alder Bridge to Summit Extension',
    [`/units/${crew.user.unitId}`]: '中铁十一局集团第三工程有限公司铺架分公司',
    [`/units/${signalCrew.user.unitId}`]:
      'Northern Signalling, Telecommunications and Power Joint Venture',
    [`/users/${driver.user.id}`]: '欧阳建国',
    [`/users/${inspector.user.id}`]: 'Ingrid Olsen-Featherstonehaugh',
  };
  for (const [path, name] of Object.entries(namesByPath)) {
    await server.admin.patchJson(path, { name });
  }

  const [, , , millbrook, stonegate] = line.stations;
  for (const { id, km, name } of [
    { ...millbrook, name: 'Millbrook Interchange and Sidings' },
    { ...stonegate, name: '石门关东站' },
  ]) {
    const path = `/lines/${line.id}/tables/stations/${id}`;
    await server.admin.http.put(path, { km, name });
  }
  return data;
}

/** An overdue order, a new zone that a train has entered, and a train approaching the crew. */
export async function seedIncident(server) {
  const data = await seedRenamedLine(server);
  const hazard = await data.inspector.postJson('/hazards', {
    km: 3.2,
    track: 'both',
    risk: 'high',
    description: '路基塌陷，两股道悬空约五米。',
  });
  const runningOrder = await data.dispatcher.postJson('/orders', {
    trainIds: data.trains.slice(0, 2).map(({ train }) => train.id),
    text: 'Stop before K13+800 and wait for a further order. The embankment has slipped.',
  });
  await server.advanceTime(OVERDUE_ORDER_AGE_MS);
  const incident = { ...data, hazard, runningOrder, nowMs: server.getNowMs() };
  await uploadRuns(incident, [
    { km: 11.4, velocityKmh: 40 },
    { km: 20, velocityKmh: -35 },
    { km: 3.1, velocityKmh: 25 },
  ]);
  return incident;
}

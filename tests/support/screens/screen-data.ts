import { createDemoReading } from '@railhead/dev-support/demo-line';
import { getScheduledKm } from '@railhead/dev-support/demo-trains';
import { TEST_LOGINS } from '@railhead/dev-support/test-logins';
import { round } from 'es-toolkit';

import { seedConstructionPlans } from '../../../dev/server/src/demo/construction-plans.ts';
import { seedHazards } from '../../../dev/server/src/demo/hazards.ts';
import { seedLineAndUsers } from '../../../dev/server/src/demo/line-and-users.ts';
import { seedOrders } from '../../../dev/server/src/demo/orders.ts';
import { seedRunningPlans } from '../../../dev/server/src/demo/running-plans.ts';
import {
  createTestCrew,
  createTestLine,
  createTestUser,
} from '../test-line.ts';

/** At 09:13, no demo train is in a tunnel or near the crew. */
const DEMO_START_DELAY_MS = 13 * 60_000;
const OVERDUE_ORDER_AGE_MS = 160_000;

/** The last four readings of a train on `schedule`, one a second. */
export function createRecentReadings(schedule, nowMs) {
  return [3000, 2000, 1000, 0].map((ageMs) =>
    createDemoReading(getScheduledKm(schedule, nowMs - ageMs), nowMs - ageMs)
  );
}

async function uploadPositions(trains, nowMs) {
  for (const { train, driver, schedule } of trains) {
    const fixes = createRecentReadings(schedule, nowMs);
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
  await server.advanceTime(DEMO_START_DELAY_MS);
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
  await uploadPositions(demo.trains, demo.nowMs);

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

/** An overdue order, 57005 inside a new zone, and 57001 approaching another zone and the crew. */
export async function seedIncident(server) {
  const data = await seedRenamedLine(server);
  const nowMs = data.nowMs + OVERDUE_ORDER_AGE_MS;
  const reportHazardNear = ({ schedule }, distanceKm) =>
    data.inspector.postJson('/hazards', {
      km: round(getScheduledKm(schedule, nowMs) + distanceKm, 1),
      track: 'both',
      risk: 'high',
      description: '路基塌陷，两股道悬空约五米。',
    });
  await reportHazardNear(data.trains[2], 0);
  const hazard = await reportHazardNear(data.trains[0], 0.8);
  const runningOrder = await data.dispatcher.postJson('/orders', {
    trainIds: data.trains.slice(0, 2).map(({ train }) => train.id),
    text: 'Stop before K11+600 and wait for a further order. The embankment has slipped.',
  });
  await server.advanceTime(OVERDUE_ORDER_AGE_MS);
  await uploadPositions(data.trains, nowMs);
  return { ...data, hazard, runningOrder, nowMs };
}

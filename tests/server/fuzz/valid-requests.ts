import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, toIsoInstant } from '@railhead/domain';

import {
  createPasskeyOwner,
  createSoftwareAuthenticator,
} from '../../support/software-authenticator.ts';
import {
  createHazardInput,
  reportTestHazard,
} from '../../support/test-hazard.ts';
import {
  createTestCrew,
  createTestLineWithTrain,
  createUniqueEmail,
} from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createPlanInput,
  submitTestPlan,
} from '../../support/test-plans.ts';
import {
  createTestTrip,
  createTripInput,
  TRIP_DATE,
} from '../../support/test-trips.ts';
import { TEST_IMAGE } from '../access/access-scenario.ts';

const TUNNEL_ROW = { name: 'Oak Tunnel', fromKm: 0.6, toKm: 0.7 };
const ALIGNMENT_CSV = Buffer.from('km,lat,lon\n0,30,104\n1,30.009,104\n');
const HEADCOUNT_REPORT = { headcount: 14 };

let tripCount = 0;

function createLineInput() {
  return {
    name: randomUUID(),
    startKm: 0,
    endKm: 1,
    timeZone: 'Asia/Shanghai',
    alignment: [
      { km: 0, lat: 30, lon: 104 },
      { km: 1, lat: 30.009, lon: 104 },
    ],
    stations: [{ name: 'Depot', km: 0.1 }],
    gradients: [{ fromKm: 0, toKm: 1, permille: 4 }],
    tunnels: [{ name: 'Pine Tunnel', fromKm: 0.2, toKm: 0.3 }],
  };
}

/** Each trip has its own date, so that no two overlap. */
function createNextTripInput(records) {
  const dateMs = Date.parse(TRIP_DATE) + ++tripCount * MS_PER_DAY;
  return {
    ...createTripInput(records),
    date: toIsoInstant(dateMs).slice(0, 10),
  };
}

function listAccountRequests({ server }) {
  const signInNewUser = () => server.signIn(createUniqueEmail());

  return {
    'PATCH /me': () => ({ body: { name: 'Li Wei' } }),
    'PUT /me/contact': () => ({ body: { contactPhone: '+86 138 0000 0000' } }),
    'DELETE /me/session': async () => ({ session: await signInNewUser() }),
    'POST /auth/codes': () => ({ body: { email: createUniqueEmail() } }),
    async 'POST /auth/sessions'() {
      const email = createUniqueEmail();
      await server.http.post('/auth/codes', { email });
      return { body: { email, code: await server.readSignInCode(email) } };
    },
    async 'POST /me/passkeys'() {
      const session = await signInNewUser();
      const attestation = await createSoftwareAuthenticator().createCredential(
        await session.postJson('/me/passkeys/options')
      );
      return { session, body: { name: 'Phone', attestation } };
    },
    async 'POST /auth/passkeys/sessions'() {
      const { owner, authenticator } = await createPasskeyOwner(server);
      const options = await owner.postJson('/auth/passkeys/options');
      return { body: await authenticator.getAssertion(options) };
    },
    async 'DELETE /me/passkeys/{id}'() {
      const { owner, passkey } = await createPasskeyOwner(server);
      return { session: owner, path: passkey };
    },
  };
}

function listAdminRequests({ sessions: { admin }, line }) {
  const createUnitInput = () => ({ name: randomUUID() });
  const createUserInput = () => ({
    email: createUniqueEmail(),
    name: 'Li Wei',
    role: 'driver',
    lineId: line.id,
  });
  const createTrainInput = () => ({ lineId: line.id, code: randomUUID() });
  const editNewRecord = (path, createInput) => async () => ({
    path: await admin.postJson(path, createInput()),
  });
  const editNewTable = (table, content) => async () => {
    const { id, tunnels } = await admin.postJson('/lines', createLineInput());
    return { path: { id, table, rowKey: tunnels[0].id }, ...content };
  };

  return {
    'POST /units': () => ({ body: createUnitInput() }),
    'PATCH /units/{id}': editNewRecord('/units', createUnitInput),
    'POST /users': () => ({ body: createUserInput() }),
    'PATCH /users/{id}': editNewRecord('/users', createUserInput),
    'POST /trains': () => ({ body: createTrainInput() }),
    'PATCH /trains/{id}': editNewRecord('/trains', createTrainInput),
    'POST /lines': () => ({ body: createLineInput() }),
    'PATCH /lines/{id}': editNewRecord('/lines', createLineInput),
    'DELETE /lines/{id}': editNewRecord('/lines', createLineInput),
    'POST /lines/{id}/tables/{table}': editNewTable('tunnels', {
      body: TUNNEL_ROW,
    }),
    'DELETE /lines/{id}/tables/{table}': editNewTable('tunnels'),
    'PUT /lines/{id}/tables/{table}/{rowKey}': editNewTable('tunnels', {
      body: TUNNEL_ROW,
    }),
    'DELETE /lines/{id}/tables/{table}/{rowKey}': editNewTable('tunnels'),
    'POST /lines/{id}/imports/{table}': editNewTable('alignment', {
      file: ALIGNMENT_CSV,
    }),
    'POST /lines/{id}/imports/{table}/preview': editNewTable('alignment', {
      file: ALIGNMENT_CSV,
    }),
    'PUT /seal': () => ({ file: TEST_IMAGE }),
  };
}

function listPlanRequests({ sessions: { unit: crew, dispatcher } }) {
  const approvePlan = () => approveTestPlan({ crew, dispatcher });

  return {
    'POST /plans': () => ({ body: createPlanInput() }),
    'PATCH /plans/{id}': async () => ({
      path: await submitTestPlan(crew, { status: 'draft' }),
    }),
    'POST /plans/{id}/approve': async () => ({
      path: await submitTestPlan(crew),
    }),
    'POST /plans/{id}/reject': async () => ({
      path: await submitTestPlan(crew),
      body: { reason: 'Too long' },
    }),
    'POST /plans/{id}/cancel': async () => ({
      path: await submitTestPlan(crew),
    }),
    async 'POST /plans/{id}/acknowledge-cancellation'() {
      const { id } = await approvePlan();
      return {
        path: await dispatcher.postJson(`/plans/${id}/cancel`, {
          reason: 'Storm',
        }),
      };
    },
    'POST /work-sites/{id}/check-in': async () => ({
      path: await approvePlan(),
      body: HEADCOUNT_REPORT,
    }),
    async 'POST /work-sites/{id}/line-clear'() {
      const { id } = await approvePlan();
      await crew.postJson(`/work-sites/${id}/check-in`, HEADCOUNT_REPORT);
      return { path: { id }, body: HEADCOUNT_REPORT };
    },
  };
}

function listHazardRequests({ sessions: { inspector } }) {
  const editNewHazard = (risk) => async () => ({
    path: await reportTestHazard(inspector, { risk }),
  });

  return {
    'POST /hazards': () => ({ body: createHazardInput() }),
    'POST /hazards/{id}/raise-risk': editNewHazard('low'),
    'POST /hazards/{id}/confirm-zone': editNewHazard('high'),
    'POST /hazards/{id}/close': editNewHazard('high'),
    'PUT /hazards/{id}/photos/{photoId}': async () => ({
      path: await reportTestHazard(inspector, { risk: 'low' }),
      file: TEST_IMAGE,
    }),
  };
}

function listRunningRequests(context) {
  const { train, fix } = context;
  const { dispatcher } = context.sessions;
  const createTrip = (input) => dispatcher.postJson('/running-plans', input);

  return {
    'POST /fixes': () => ({
      body: { trainId: train.id, fixes: [fix, { ...fix }] },
    }),
    'POST /orders': () => ({ body: { trainIds: [train.id], text: 'Stop.' } }),
    async 'POST /receipts'() {
      const order = await issueTestOrder({ dispatcher, train });
      return {
        body: { orderId: order.id, trainId: train.id, status: 'confirmed' },
      };
    },
    'POST /running-plans': () => ({ body: createNextTripInput(context) }),
    async 'PATCH /running-plans/{id}'() {
      const body = createNextTripInput(context);
      return { path: await createTrip(body), body };
    },
    'DELETE /running-plans/{id}': async () => ({
      path: await createTrip(createNextTripInput(context)),
    }),
    async 'POST /running-plans/{id}/conflict-resolution'() {
      const other = await createTestLineWithTrain(context.server);
      const crew = await createTestCrew(context.server, other.line);
      await approveTestPlan({ ...other, crew });
      const { id } = await createTestTrip(other, [
        ['West Depot', null, '11:00'],
        ['Summit', '11:50'],
      ]);
      const resolution = await other.dispatcher.getJson(
        `/running-plans/${id}/conflict-resolution`
      );
      return { session: other.dispatcher, path: { id }, body: resolution };
    },
  };
}

/**
 * Creates `{session?, path?, body?, file?}` for each write that needs a body or
 * a record in a certain state. Every other route uses the records of `context`.
 */
export function listRequestFactories(context) {
  return {
    ...listAccountRequests(context),
    ...listAdminRequests(context),
    ...listPlanRequests(context),
    ...listHazardRequests(context),
    ...listRunningRequests(context),
  };
}

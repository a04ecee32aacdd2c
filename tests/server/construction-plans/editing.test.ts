import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createTestCrew } from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createPlanInput,
  createTestLineWithCrew,
  submitTestPlan,
  toLineInstant,
  WEEKLY_PLAN_FIELDS,
} from '../../support/test-plans.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
await uploadTestSeal(server);
afterAll(() => server.stop());
const { line, crew, dispatcher } = await createTestLineWithCrew(server);

function postPlan(overrides) {
  return crew.http.post('/plans', createPlanInput(overrides));
}

function createDraft(overrides) {
  return submitTestPlan(crew, { status: 'draft', ...overrides });
}

function expectFieldError(response, path) {
  expect(response).toMatchObject({
    status: 422,
    data: { fieldErrors: [{ path }] },
  });
}

test('a plan takes its line and unit from the user, not the body', async () => {
  const plan = await submitTestPlan(crew, {
    unitId: randomUUID(),
    lineId: randomUUID(),
  });
  expect(plan).toMatchObject({
    ...createPlanInput(),
    lineId: line.id,
    unitId: crew.user.unitId,
    orderId: null,
  });
});

test('a plan without a status is a draft', async () => {
  expect((await postPlan({ status: undefined })).data.status).toBe('draft');
});

test('reversed chainages are stored in ascending order', async () => {
  expect(
    await submitTestPlan(crew, { fromKm: 13.5, toKm: 12.35 })
  ).toMatchObject({ fromKm: 12.35, toKm: 13.5 });
});

test.each([
  ['endAt', toLineInstant('10:00')],
  ['startAt', '2027-02-30T00:00:00Z'],
  ['toKm', 30.001],
  ['fromKm', -1],
  ['headcount', 0],
  ['headcount', 1.5],
  ['headcount', 2 ** 31],
  ['content', '   '],
  ['content', 'a\0b'],
  ['status', 'approved'],
  ['parentWeeklyId', '00000000-0000-4000-8000-000000000000'],
])('%s of %j is refused', async (path, value) => {
  expectFieldError(await postPlan({ [path]: value }), path);
});

test('a retry with the same id creates no second plan', async () => {
  const id = randomUUID();
  const responses = await Promise.all([postPlan({ id }), postPlan({ id })]);
  expect(responses.map(({ data }) => data.id)).toEqual([id, id]);
  expect((await crew.getJson(`/plans/${id}`)).history).toHaveLength(1);
});

test.each([{ headcount: 3 }, { status: 'submitted' }, { contact: 'Li Wei' }])(
  'the id of a draft reused with %j is refused',
  async (change) => {
    const { id } = await submitTestPlan(crew, { status: 'draft' });
    expect((await postPlan({ id, status: 'draft', ...change })).status).toBe(
      409
    );
  }
);

test('null stands for an absent optional field', async () => {
  const plan = await submitTestPlan(crew, {
    machinery: null,
    contact: null,
    parentWeeklyId: null,
  });
  expect(plan).toMatchObject({ machinery: '', parentWeeklyId: null });
});

test("an id reused by another unit does not return the first unit's plan", async () => {
  const { id } = await submitTestPlan(await createTestCrew(server, line));
  expect((await postPlan({ id })).status).toBe(409);
});

test('a daily plan cannot end after its weekly plan', async () => {
  const weeklyPlan = await submitTestPlan(crew, WEEKLY_PLAN_FIELDS);
  const endAt = toLineInstant('00:01', '2027-01-11');
  expectFieldError(
    await postPlan({ parentWeeklyId: weeklyPlan.id, endAt }),
    'endAt'
  );
});

test("another unit's weekly plan cannot be linked", async () => {
  const otherCrew = await createTestCrew(server, line);
  const { id } = await submitTestPlan(otherCrew, WEEKLY_PLAN_FIELDS);
  expectFieldError(await postPlan({ parentWeeklyId: id }), 'parentWeeklyId');
});

test('a daily plan cannot be linked as the weekly plan', async () => {
  const { id } = await submitTestPlan(crew);
  expectFieldError(await postPlan({ parentWeeklyId: id }), 'parentWeeklyId');
});

test('a plan cannot become its own weekly plan', async () => {
  const { id } = await createDraft(WEEKLY_PLAN_FIELDS);
  expectFieldError(
    await crew.http.patch(`/plans/${id}`, {
      type: 'daily',
      parentWeeklyId: id,
    }),
    'parentWeeklyId'
  );
});

test('a weekly plan cannot shrink past a linked daily plan', async () => {
  const { id } = await createDraft(WEEKLY_PLAN_FIELDS);
  await submitTestPlan(crew, { parentWeeklyId: id });
  expectFieldError(
    await crew.http.patch(`/plans/${id}`, { endAt: toLineInstant('11:00') }),
    'endAt'
  );
});

test('submitting a draft retains the fields that the request omits', async () => {
  const { id } = await createDraft({ contact: 'Li Wei 555 0100' });
  await crew.patchJson(`/plans/${id}`, { status: 'submitted' });
  expect(await dispatcher.getJson(`/plans/${id}`)).toMatchObject(
    createPlanInput({ contact: 'Li Wei 555 0100' })
  );
});

test('an edit is validated together with the stored fields', async () => {
  const { id } = await createDraft();
  expectFieldError(
    await crew.http.patch(`/plans/${id}`, { startAt: toLineInstant('13:00') }),
    'endAt'
  );
});

test.each([
  ['submitted', () => submitTestPlan(crew)],
  ['approved', () => approveTestPlan({ crew, dispatcher })],
])('a plan that is %s cannot be edited', async (_status, createPlan) => {
  const { id } = await createPlan();
  expect((await crew.http.patch(`/plans/${id}`, { headcount: 2 })).status).toBe(
    409
  );
});

test('resubmitting a rejected plan moves the reason to its history', async () => {
  const { id } = await submitTestPlan(crew);
  await dispatcher.postJson(`/plans/${id}/reject`, { reason: 'Too long' });
  await crew.patchJson(`/plans/${id}`, { toKm: 12.5, status: 'submitted' });
  expect(await crew.getJson(`/plans/${id}`)).toMatchObject({
    status: 'submitted',
    rejectReason: null,
    history: [
      { action: 'submitted', actorName: 'Test unit' },
      { action: 'rejected', actorName: 'Test dispatcher', reason: 'Too long' },
      { action: 'submitted' },
    ],
  });
});

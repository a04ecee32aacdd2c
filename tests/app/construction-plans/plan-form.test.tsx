import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { fillPlanForm } from '../../support/app/plan-actions.ts';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import {
  createTestLineWithCrew,
  submitTestPlan,
  toLineInstant,
  WEEKLY_PLAN_FIELDS,
} from '../../support/test-plans.ts';

const server = setUpTestServer();

async function listPlans(crew) {
  return (await crew.getJson('/plans', { type: 'daily' })).items;
}

async function openNewPlan({ isOffline = false } = {}) {
  const { crew } = await createTestLineWithCrew(server);
  const app = await launchApp(server, crew, { location: '/plans' });
  await screen.findByText('No plans');
  if (isOffline) app.goOffline();
  await pressButton('New plan');
  return { ...app, crew };
}

test('a chainage outside the line is refused beside its field, offline too', async () => {
  await openNewPlan({ isOffline: true });
  await fillPlanForm({ 'End chainage': 'K31+000', Headcount: '' });
  await pressButton('Submit');
  expect(
    await screen.findByText('The chainage must be on the line, K0+000–K30+000.')
  ).toBeOnTheScreen();
});

test('an end before the start is refused as soon as it is picked', async () => {
  await openNewPlan();
  await pickDateTime(/^End time/, '07:00');
  expect(
    await screen.findByText('The end must be after the start.')
  ).toBeOnTheScreen();
});

test('the end follows a changed start', async () => {
  await openNewPlan();
  await pickDateTime(/^Start date/, '2027-01-12');
  expect(
    await screen.findByLabelText('End date: Tue 12 Jan')
  ).toBeOnTheScreen();
});

test('"Save draft" stores a draft', async () => {
  const { crew } = await openNewPlan();
  await fillPlanForm();
  await pressButton('Save draft');
  await screen.findByText('Draft saved');
  expect(await listPlans(crew)).toMatchObject([{ status: 'draft' }]);
});

test('linking a weekly plan prefills the daily plan', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const weeklyPlan = await submitTestPlan(crew, WEEKLY_PLAN_FIELDS);
  await launchApp(server, crew, { location: '/plan/new' });
  await pressButton('Weekly plan: None');
  await pressControl('radio', /Mon 4 Jan/);
  await pressButton('Submit');
  await screen.findByText('Plan submitted');
  expect(await listPlans(crew)).toMatchObject([
    {
      parentWeeklyId: weeklyPlan.id,
      fromKm: 12,
      track: 'up',
      content: 'Ballast tamping',
    },
  ]);
});

test('"Copy to another day" retains the times of a night shift', async () => {
  const { crew } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew, {
    startAt: toLineInstant('23:00'),
    endAt: toLineInstant('04:00', '2027-01-09'),
  });
  await launchApp(server, crew, { location: `/plan/${id}` });
  await pickDateTime('Copy to another day', '2027-01-12');
  await pressButton('Submit');
  await screen.findByText('Plan submitted');
  expect(await listPlans(crew)).toMatchObject([
    {
      startAt: toLineInstant('23:00', '2027-01-12'),
      endAt: toLineInstant('04:00', '2027-01-13'),
    },
    { id },
  ]);
});

test('a plan queued offline survives a restart and is sent once', async () => {
  const app = await openNewPlan({ isOffline: true });
  await fillPlanForm();
  await pressButton('Submit');
  await screen.findByText('The dispatcher does not have this yet.');
  await app.restartApp('/plans');
  await screen.findByText('The dispatcher does not have this yet.');

  await app.goOnline();
  await screen.findByText('Plan submitted');
  expect(await listPlans(app.crew)).toHaveLength(1);
});

test.each(['Submit', 'Save draft'])(
  'a plan queued with "%s" can be edited before it is sent',
  async (buttonName) => {
    const app = await openNewPlan({ isOffline: true });
    await fillPlanForm();
    await pressButton(buttonName);
    await pressButton(/Replace sleepers/);
    await enterText('Headcount', '5');
    await pressButton('Submit');
    await screen.findByText('The dispatcher does not have this yet.');

    await app.goOnline();
    await waitFor(async () =>
      expect(await listPlans(app.crew)).toMatchObject([
        { status: 'submitted', headcount: 5 },
      ])
    );
  }
);

test("a refused plan shows the server's message and can be corrected", async () => {
  const { crew } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew, WEEKLY_PLAN_FIELDS);
  const app = await launchApp(server, crew, { location: `/plan/${id}` });
  await pressButton('Add a daily plan');
  app.goOffline();
  await pressButton('Submit');
  await crew.postJson(`/plans/${id}/cancel`);
  await app.goOnline();

  await pressButton(/Ballast tamping.*not cancelled/s);
  await pressButton(/^Weekly plan:/);
  await pressControl('radio', 'None');
  await pressButton('Submit');
  await screen.findByText('Plan submitted');
  expect(await listPlans(crew)).toMatchObject([{ parentWeeklyId: null }]);
});

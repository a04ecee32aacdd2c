import { screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { prefillTrip } from '../../support/app/trip-actions.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import {
  createTestCrew,
  createTestLineWithTrain,
} from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  submitTestPlan,
  toLineInstant,
} from '../../support/test-plans.ts';
import { createTestTrip } from '../../support/test-trips.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

let context;
beforeEach(async () => {
  context = await createTestLineWithTrain(server);
  context.crew = await createTestCrew(server, context.line);
  await createTestTrip(context, [
    ['West Depot', null, '10:00'],
    ['Millbrook', '10:26'],
  ]);
});

function openScreen(location) {
  return launchApp(server, context.dispatcher, { location });
}

test('Plan Review says who would cross the work site, where and when', async () => {
  const plan = await submitTestPlan(context.crew);
  await openScreen(`/plan/${plan.id}`);
  expect(
    await screen.findByText(
      `57001 crosses the work site of ${plan.unitName} near K12+000 at 10:22`
    )
  ).toBeOnTheScreen();
});

test('"Generate" reports the conflicts of the new trip', async () => {
  await approveTestPlan(context);
  await openScreen('/trip/new');
  await prefillTrip('11:00');
  await pressButton('Generate');
  expect(await screen.findByText('57001 has 1 conflict')).toBeOnTheScreen();
});

test('the open list gains a conflict when a plan is approved', async () => {
  await openScreen('/conflicts');
  await screen.findByText('No conflicts');
  await approveTestPlan(context);
  expect(
    await screen.findByText(/^57001 crosses the work site/)
  ).toBeOnTheScreen();
});

test('one tap on the resolution clears the conflict', async () => {
  await approveTestPlan(context);
  await openScreen('/conflicts');
  await pressButton('Delay 57001 to 11:38 (+98 min)');
  expect(await screen.findByText('No conflicts')).toBeOnTheScreen();
});

test('the list says when no departure clears a conflict', async () => {
  await approveTestPlan(context, {
    endAt: toLineInstant('02:00', '2027-01-09'),
  });
  await openScreen('/conflicts');
  expect(
    await screen.findByText(/^No later departure of 57001/)
  ).toBeOnTheScreen();
});

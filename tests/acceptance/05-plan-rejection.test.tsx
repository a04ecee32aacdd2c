import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { enterText, pressButton } from '../support/app/user-actions.ts';
import {
  createTestLineWithCrew,
  submitTestPlan,
} from '../support/test-plans.ts';

const server = setUpTestServer();

async function openRejectDialog() {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew);
  await launchApp(server, dispatcher, { location: `/plan/${id}` });
  await pressButton('Reject');
  return { crew, getPlan: () => crew.getJson(`/plans/${id}`) };
}

test('check 5: a rejection without a reason is blocked', async () => {
  const { getPlan } = await openRejectDialog();
  await pressButton('Reject plan');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect((await getPlan()).status).toBe('submitted');
});

test('check 5: the unit sees the reason, edits and resubmits', async () => {
  const { crew, getPlan } = await openRejectDialog();
  await enterText('Reason', 'Too many people');
  await pressButton('Reject plan');
  await screen.findByText('Plan rejected');
  await screen.unmount();

  await launchApp(server, crew, { location: '/plans' });
  await pressButton(/Too many people/);
  await pressButton('Edit');
  await enterText('Headcount', '6');
  await pressButton('Submit');
  await screen.findByText('Plan submitted');
  expect(await getPlan()).toMatchObject({ status: 'submitted', headcount: 6 });
});

import { screen, waitFor, within } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
  submitTestPlan,
  toLineInstant,
} from '../../support/test-plans.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

test("a submitted plan appears live in the dispatcher's list and badge", async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  await launchApp(server, dispatcher, { location: '/plans' });
  await screen.findByText('No plans');
  await submitTestPlan(crew);
  expect(await screen.findByText('Ballast tamping')).toBeOnTheScreen();
  expect(
    await within(screen.getByRole('tab', { name: /Plans/ })).findByText('1')
  ).toBeOnTheScreen();
});

test('the day filter lists a night plan on its second day with its full times', async () => {
  const { crew } = await createTestLineWithCrew(server);
  await submitTestPlan(crew, { content: 'Day shift' });
  await submitTestPlan(crew, {
    startAt: toLineInstant('23:00'),
    endAt: toLineInstant('04:00', '2027-01-09'),
  });
  await launchApp(server, crew, { location: '/plans' });
  await pressControl('radio', 'Day');
  await pressButton('Later');
  expect(
    await screen.findByText(/Fri 8 Jan 23:00 – Sat 9 Jan 04:00/)
  ).toBeOnTheScreen();
  expect(screen.queryByText('Day shift')).toBeNull();
});

test('the status filter hides plans in other statuses', async () => {
  const { crew } = await createTestLineWithCrew(server);
  await submitTestPlan(crew);
  await launchApp(server, crew, { location: '/plans' });
  await screen.findByText('Ballast tamping');
  await pressControl('radio', 'Rejected');
  expect(await screen.findByText('No plans')).toBeOnTheScreen();
});

test('the review counts overlapping plans and zones', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  await approveTestPlan({ crew, dispatcher });
  await reportTestHazard(dispatcher, { km: 12.5 });
  const { id } = await submitTestPlan(crew);
  await launchApp(server, dispatcher, { location: `/plan/${id}` });
  expect(
    await screen.findByText('2 overlaps with approved plans or zones.')
  ).toBeOnTheScreen();
});

test('the review warns of a crew still on the line for a cancelled plan', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const cancelledPlan = await approveTestPlan({ crew, dispatcher });
  await crew.postJson(`/work-sites/${cancelledPlan.id}/check-in`, {
    headcount: 14,
  });
  await dispatcher.postJson(`/plans/${cancelledPlan.id}/cancel`);
  const { id } = await submitTestPlan(crew);
  await launchApp(server, dispatcher, { location: `/plan/${id}` });
  expect(
    await screen.findByText(/may still be on the line at K12\+000/)
  ).toBeOnTheScreen();
});

test('the dispatcher amends the order text before approval', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew);
  await launchApp(server, dispatcher, { location: `/plan/${id}` });
  await pressButton('Approve');
  await enterText('Order text', 'Post a lookout at each end.');
  await pressButton('Issue order');
  await screen.findByText('Approved');
  expect((await crew.getJson('/orders')).items).toMatchObject([
    { text: 'Post a lookout at each end.' },
  ]);
});

test('pressing the contact dials its phone number', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { id } = await submitTestPlan(crew, {
    contact: 'Gang 2, Li Wei +86 (138) 0000-0000',
  });
  const { adapters } = await launchApp(server, dispatcher, {
    location: `/plan/${id}`,
  });
  await pressButton(/Li Wei/);
  expect(adapters.system.dialledNumbers).toEqual(['+8613800000000']);
});

test('a cancellation alerts the unit on any screen until it is acknowledged', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { id } = await approveTestPlan({ crew, dispatcher });
  await launchApp(server, crew, { location: '/plan/new' });
  await screen.findByLabelText('Work content');
  await dispatcher.postJson(`/plans/${id}/cancel`, { reason: 'Storm warning' });
  await screen.findByText(/Storm warning/);

  await pressButton('Acknowledge cancellation');
  await waitFor(() => expect(screen.queryByText(/Storm warning/)).toBeNull());
});

test('the dispatcher sees whether the unit acknowledged a cancellation', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  const { id } = await approveTestPlan({ crew, dispatcher });
  await launchApp(server, dispatcher, { location: `/plan/${id}` });
  await pressButton('Cancel plan');
  await pressButton('Yes, cancel it');
  await screen.findByText('The unit has not acknowledged the cancellation.');

  await crew.postJson(`/plans/${id}/acknowledge-cancellation`);
  expect(
    await screen.findByText(/The unit acknowledged the cancellation/)
  ).toBeOnTheScreen();
});

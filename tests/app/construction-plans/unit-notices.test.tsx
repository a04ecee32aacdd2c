import { screen, waitFor, within } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
  submitTestPlan,
} from '../../support/test-plans.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

let crew, dispatcher, app;
beforeEach(async () => {
  ({ crew, dispatcher } = await createTestLineWithCrew(server));
  app = await launchApp(server, crew);
  await screen.findByText('Live');
});

async function correctOrder() {
  const { orderId } = await approveTestPlan({ crew, dispatcher });
  await dispatcher.postJson('/orders', {
    supersedesOrderId: orderId,
    trainIds: [],
    text: 'No machinery.',
  });
}

test('a corrected order shows on Today', async () => {
  await correctOrder();
  expect(
    await screen.findByText('Order 20270108-001 has been corrected.')
  ).toBeOnTheScreen();
});

test('a correction is spoken, and its original is not', async () => {
  await correctOrder();
  await waitFor(() =>
    expect(app.adapters.speech.spokenTexts).toEqual([
      'Dispatch order 2. Correction. This replaces order 1. No machinery.',
    ])
  );
});

test('a rejected plan badges the Plans tab', async () => {
  const { id } = await submitTestPlan(crew);
  await submitTestPlan(crew);
  await dispatcher.postJson(`/plans/${id}/reject`, { reason: 'No lookout' });
  const tab = screen.getByRole('tab', { name: /Plans/ });
  expect(await within(tab).findByText('1')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../support/app/launch-app.tsx';
import { fillPlanForm } from '../support/app/plan-actions.ts';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { pressButton } from '../support/app/user-actions.ts';
import { uploadTestSeal } from '../support/test-orders.ts';
import { createTestLineWithCrew } from '../support/test-plans.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

test('check 4: an approved daily plan gives the unit a numbered, sealed PDF', async () => {
  const { crew, dispatcher } = await createTestLineWithCrew(server);
  await launchApp(server, crew, { location: '/plans' });
  await pressButton('New plan');
  await fillPlanForm();
  await pressButton('Submit');
  await screen.findByRole('button', { name: /Submitted.*Replace sleepers/s });
  await screen.unmount();

  await launchApp(server, dispatcher, { location: '/plans' });
  await pressButton(/Replace sleepers/);
  await pressButton('Approve');
  await pressButton('Issue order');
  expect(await screen.findByText('Order 20270108-001')).toBeOnTheScreen();
  await screen.unmount();

  const { adapters } = await launchApp(server, crew, { location: '/plans' });
  await pressButton(/Approved.*Replace sleepers/s);
  await pressButton('View order');
  await pressButton('Print / Save PDF');
  await pressButton(/^Save PDF/);
  const { savedPdfs } = adapters.documentExporter;
  await waitFor(() => expect(savedPdfs).toHaveLength(1));
  const { seal } = await server.admin.getJson('/seal');
  expect(savedPdfs[0].html).toContain('20270108-001');
  expect(savedPdfs[0].html).toContain(seal.imageUri);
});

import { screen } from '@testing-library/react-native';
import { renderSVG } from 'uqr';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton, printScreen } from '../../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { issueTestOrder, uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
} from '../../support/test-plans.ts';

const server = setUpTestServer();
let seal;
beforeAll(async () => {
  seal = await uploadTestSeal(server);
});

async function openConstructionOrder() {
  const scenario = await createTestLineWithCrew(server);
  const plan = await approveTestPlan(scenario);
  const location = `/order/${plan.orderId}`;
  const app = await launchApp(server, scenario.crew, { location });
  await screen.findByLabelText('Electronic seal');
  return { ...scenario, plan, location, app };
}

test('the print carries the QR code of the verification address', async () => {
  const { app, crew, plan } = await openConstructionOrder();
  const { verificationUrl } = await crew.getJson(
    `/orders/${plan.orderId}/document`
  );
  expect(await printScreen(app)).toContain(
    renderSVG(verificationUrl, { ecc: 'M' })
  );
});

test('the print states the limits and period of the plan', async () => {
  const { app } = await openConstructionOrder();
  expect(await printScreen(app)).toMatch(
    /K12\+000–K13\+000.*8 Jan 2027 10:00.*8 Jan 2027 12:00/s
  );
});

test('an order that is voided while open prints VOID', async () => {
  const { app, dispatcher, plan } = await openConstructionOrder();
  await dispatcher.postJson(`/plans/${plan.id}/cancel`);
  await screen.findByText(/^Void since/);
  expect(await printScreen(app)).toContain('VOID');
});

test('an order that was opened once prints with its seal after an offline restart', async () => {
  const { app, location } = await openConstructionOrder();
  app.goOffline();
  await app.restartApp(location);
  expect(await printScreen(app)).toContain(seal.imageUri);
});

test('an offline print states when its status was last checked', async () => {
  const { app, location } = await openConstructionOrder();
  app.goOffline();
  await app.restartApp(location);
  expect(await printScreen(app)).toContain(
    'Status last checked 8 Jan 2027 09:00'
  );
});

test('an offline print is VOID when only the register has seen the voiding', async () => {
  const { app, dispatcher, plan, location } = await openConstructionOrder();
  await app.restartApp('/orders');
  await dispatcher.postJson(`/plans/${plan.id}/cancel`);
  await screen.findByText('Void');
  app.goOffline();
  await app.restartApp(location);
  expect(await printScreen(app)).toContain('VOID');
});

test('markup in the order text prints as text', async () => {
  const scenario = await createTestLineWithTrain(server);
  const order = await issueTestOrder(scenario, {
    text: '<script>alert(1)</script>',
  });
  const app = await launchApp(server, scenario.dispatcher, {
    location: `/order/${order.id}/document`,
  });
  expect(await printScreen(app)).toContain(
    '&lt;script&gt;alert(1)&lt;/script&gt;'
  );
});

test('a failed PDF export is reported', async () => {
  const { app } = await openConstructionOrder();
  app.adapters.documentExporter.savePdf = () =>
    Promise.reject(new Error('Storage is full'));
  await pressButton('Print / Save PDF');
  await pressButton('Save PDF');
  expect(await screen.findByText(/could not be prepared/)).toBeOnTheScreen();
});

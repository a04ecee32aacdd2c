import { MS_PER_MINUTE } from '@railhead/domain';
import { screen } from '@testing-library/react-native';

import { emitGpsReading } from '../support/app/emit-gps-reading.ts';
import { sendReport, waitForHazards } from '../support/app/hazard-actions.ts';
import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { createInspectedLine } from '../support/test-hazard.ts';

const server = setUpTestServer();

test('check 10: a hazard filed offline reaches the dispatcher once, with its original time', async () => {
  const { line, dispatcher, inspector } = await createInspectedLine(server);
  const app = await launchApp(server, inspector, { location: '/report' });
  await emitGpsReading(app, line, 10);
  app.goOffline();

  await sendReport({ risk: 'High', description: 'Washout' });
  await screen.findByText(
    'Not sent. Trains have not been warned. Call the dispatcher.'
  );
  await app.advanceTime(45 * MS_PER_MINUTE);
  await app.goOnline();

  await screen.findByText(/^Report sent/);
  expect(await waitForHazards(dispatcher, 1)).toMatchObject([
    {
      createdAt: '2027-01-08T01:00:00.000Z',
      receivedAt: '2027-01-08T01:45:00.000Z',
    },
  ]);
  await screen.unmount();
  await launchApp(server, dispatcher, { location: '/hazards' });
  expect(
    await screen.findByRole('button', { name: /Washout/ })
  ).toHaveTextContent(/Fri 8 Jan 09:00/);
});

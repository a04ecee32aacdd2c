import { screen } from '@testing-library/react-native';

import { emitGpsReading } from '../support/app/emit-gps-reading.ts';
import { sendReport, waitForHazards } from '../support/app/hazard-actions.ts';
import { launchApp } from '../support/app/launch-app.tsx';
import { setUpTestServer } from '../support/app/set-up-test-server.ts';
import { pressControl } from '../support/app/user-actions.ts';
import { createInspectedLine } from '../support/test-hazard.ts';
import { createTestTrain } from '../support/test-line.ts';

const server = setUpTestServer();

async function expectRedZone() {
  expect(
    await screen.findByTestId('zone-band', { includeHiddenElements: true })
  ).toHaveStyle({ backgroundColor: '#D0211C' });
  expect(screen.getAllByText(/K9\+800–K10\+200/)).not.toHaveLength(0);
}

test('check 6: a high-risk report at km 10 shows a red zone from 9.8 to 10.2 on all diagrams', async () => {
  const { line, dispatcher, inspector } = await createInspectedLine(server);
  const { driver } = await createTestTrain(server, line);
  const app = await launchApp(server, inspector, { location: '/report' });
  await emitGpsReading(app, line, 10);

  await sendReport({ risk: 'High' });

  expect(await waitForHazards(dispatcher, 1)).toMatchObject([
    { km: 10, status: 'zoned', zone: { fromKm: 9.8, toKm: 10.2 } },
  ]);
  await pressControl('tab', 'Diagram');
  await expectRedZone();
  for (const session of [dispatcher, driver]) {
    await screen.unmount();
    await launchApp(server, session, { location: '/diagram' });
    await expectRedZone();
  }
});

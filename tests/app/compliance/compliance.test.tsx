import { MS_PER_HOUR } from '@railhead/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton } from '../../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { createTestTrip, uploadTestFixes } from '../../support/test-trips.ts';

/** The clock stands at 01:00 on this date in Shanghai, which is 17:00 the day before in UTC. */
const LINE_DATE = '2027-01-09';

const server = setUpTestServer();
let context;
beforeAll(async () => {
  await server.advanceTime(16 * MS_PER_HOUR);
  context = await createTestLineWithTrain(server);
  const rows = [
    ['West Depot', null, '00:05'],
    ['Millbrook', '00:20'],
    ['Summit', '00:40'],
  ];
  await createTestTrip(context, rows, LINE_DATE);
  await uploadTestFixes(
    context,
    { '00:05': 1, '00:20': 13.85, '00:24': 14.15 },
    LINE_DATE
  );
});

function openCompliance() {
  return launchApp(server, context.dispatcher, {
    location: `/compliance?trainId=${context.train.id}`,
  });
}

test('the screen opens on the date of the line, not of the device', async () => {
  await openCompliance();
  expect(await screen.findByText('Sat 9 Jan')).toBeOnTheScreen();
});

test('an interpolated time is called estimated', async () => {
  await openCompliance();
  expect(
    await screen.findByText(/^Arrival 00:20 · estimated 00:2/)
  ).toBeOnTheScreen();
});

test('the day summary lists a missed stop', async () => {
  await launchApp(server, context.dispatcher, { location: '/day-summary' });
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('the day summary exports as a CSV file', async () => {
  const { adapters } = await launchApp(server, context.dispatcher, {
    location: '/day-summary',
  });
  await pressButton('Export CSV');
  await waitFor(() =>
    expect(adapters.documentExporter.savedCsvFiles).toEqual([
      {
        name: `deviations-${LINE_DATE}.csv`,
        text: expect.stringContaining('Missed'),
      },
    ])
  );
});

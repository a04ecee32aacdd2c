import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressButton, printScreen } from '../../support/app/user-actions.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { createTestTrip } from '../../support/test-trips.ts';

const server = setUpTestServer();

let context;
beforeEach(async () => {
  const stations = [
    { name: '<b>Depot', km: 1 },
    { name: 'Summit', km: 29 },
  ];
  context = await createTestLineWithTrain(server, { stations });
  await createTestTrip(context, [
    ['<b>Depot', null, '23:50'],
    ['Summit', '00:20', null, { arrDayOffset: 1 }],
  ]);
});

function openView(view) {
  return launchApp(server, context.dispatcher, {
    location: `/running?view=${view}`,
  });
}

test('the timetable shows +1 after midnight', async () => {
  await openView('timetable');
  expect(await screen.findByText('00:20 +1')).toBeOnTheScreen();
});

test('the open timetable marks a section once a zone blocks it', async () => {
  await openView('timetable');
  await screen.findByText('23:50');
  await reportTestHazard(context.dispatcher);
  expect(await screen.findByText('Blocked ↓')).toBeOnTheScreen();
});

test('the timetable exports as a CSV file', async () => {
  const { adapters } = await openView('timetable');
  await pressButton('Export CSV');
  await waitFor(() =>
    expect(adapters.documentExporter.savedCsvFiles).toEqual([
      {
        name: 'timetable-2027-01-08.csv',
        text: expect.stringContaining('23:50'),
      },
    ])
  );
});

test.each(['timetable', 'diagram'])(
  'the printed %s keeps a station name as text',
  async (view) => {
    expect(await printScreen(await openView(view))).toContain('&lt;b&gt;Depot');
  }
);

test('the printed diagram has a page for each six hours that a trip runs in', async () => {
  expect(
    (await printScreen(await openView('diagram'))).match(/<svg/g)
  ).toHaveLength(2);
});

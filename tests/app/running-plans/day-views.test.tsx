import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { pressButton } from '../../support/app/user-actions.ts';
import { reportTestHazard } from '../../support/test-hazard.ts';
import { startTestServer } from '../../support/test-server.ts';
import {
  createTestLineWithTrain,
  createTestTrip,
} from '../../support/test-trips.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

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

async function openView(view) {
  const { adapters } = await launchApp(server, context.dispatcher, {
    location: `/running?view=${view}`,
  });
  return adapters.documentExporter;
}

async function printView(view) {
  const { printedDocuments } = await openView(view);
  await pressButton('Print / Save PDF');
  await pressButton('Print');
  await waitFor(() => expect(printedDocuments).toHaveLength(1));
  return printedDocuments[0].html;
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
  const { savedCsvFiles } = await openView('timetable');
  await pressButton('CSV');
  await waitFor(() =>
    expect(savedCsvFiles).toEqual([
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
    expect(await printView(view)).toContain('&lt;b&gt;Depot');
  }
);

test('the printed diagram has a page for each six hours that a trip runs in', async () => {
  expect((await printView('diagram')).match(/<svg/g)).toHaveLength(2);
});

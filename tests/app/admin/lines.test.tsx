import { screen, waitFor } from '@testing-library/react-native';

import { createTestFile } from '../../support/app/fake-files.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { createTestLine } from '../../support/test-line.ts';
import { pressAndConfirm } from './press-and-confirm.ts';

const server = setUpTestServer();

async function openLine(subpath) {
  const { line } = await createTestLine(server);
  const location = `/admin/line/${line.id}/${subpath}`;
  const app = await launchApp(server, server.admin, { location });
  return { ...app, loadLine: () => server.admin.getJson(`/lines/${line.id}`) };
}

async function chooseFile({ adapters }, content) {
  adapters.filePicker.file = createTestFile('table', content);
  await pressButton('Choose file');
}

test('a line lists only the steps that it still lacks', async () => {
  await openLine('');
  expect(await screen.findByText('Add a driver')).toBeOnTheScreen();
  expect(screen.queryByText('Add a dispatcher')).toBeNull();
});

test('a preview draws the diagram that the file would give', async () => {
  await chooseFile(await openLine('stations/import'), 'name,km\nQuarry,3');
  expect(
    await screen.findByRole('img', { name: /with 1 station and/ })
  ).toBeOnTheScreen();
});

test('the table shows the rows of an applied import', async () => {
  const app = await openLine('stations');
  await pressButton('Import file');
  await chooseFile(app, 'name,km\nQuarry,3');
  await pressButton('Import');
  expect(
    await screen.findByRole('button', { name: /Quarry/ })
  ).toBeOnTheScreen();
});

test('a file with an error cannot be applied', async () => {
  await chooseFile(await openLine('stations/import'), 'name,km\nQuarry,31');
  expect(await screen.findByText(/Row 2, column "km"/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('the chosen line of a file is imported in the chosen direction', async () => {
  const app = await openLine('alignment/import');
  await chooseFile(
    app,
    '{"type":"MultiLineString","coordinates":[[[1,0],[1.1,0]],[[2,0],[2.1,0]]]}'
  );
  await pressButton(/Part of the file/);
  await pressControl('radio', /Line 2/);
  await pressControl('radio', 'Last point');
  await screen.findByRole('radio', { name: 'Last point', checked: true });
  await pressButton('Import');
  await screen.findByText('Imported 2 points');
  expect((await app.loadLine()).alignment[0]).toEqual({
    lat: 0,
    lon: 2.1,
    km: 0,
  });
});

test('an import without a connection says so and keeps its preview', async () => {
  const app = await openLine('stations/import');
  await chooseFile(app, 'name,km\nQuarry,3');
  await screen.findByText('1 station ready to import');
  app.goOffline();
  await pressButton('Import');
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(
    await screen.findByText('1 station ready to import')
  ).toBeOnTheScreen();
});

test('a table is exported as CSV', async () => {
  const { adapters } = await openLine('tunnels');
  await pressButton('Export CSV');
  await waitFor(() =>
    expect(adapters.documentExporter.savedCsvFiles).toEqual([
      {
        name: 'tunnels.csv',
        text: 'from_km,to_km,name\r\n15.3,16.9,Pine Tunnel\r\n',
      },
    ])
  );
});

test('an edit that makes two gradients overlap shows the refusal', async () => {
  await openLine('gradients');
  await pressButton(/\+4‰/);
  await enterText('End chainage', 'K12+000');
  await pressButton('Save');
  expect(await screen.findByText(/overlap/)).toBeOnTheScreen();
});

test('a row is deleted after a confirmation', async () => {
  await openLine('tunnels');
  await pressButton(/Pine Tunnel/);
  await pressAndConfirm('Delete');
  expect(await screen.findByText('No tunnels')).toBeOnTheScreen();
});

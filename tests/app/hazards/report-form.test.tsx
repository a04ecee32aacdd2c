import { act, screen, waitFor } from '@testing-library/react-native';

import { emitGpsReading } from '../../support/app/emit-gps-reading.ts';
import { createTestFile } from '../../support/app/fake-files.ts';
import {
  fillReport,
  sendReport,
  waitForHazards,
} from '../../support/app/hazard-actions.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { createInspectedLine } from '../../support/test-hazard.ts';

const server = setUpTestServer();

let line, dispatcher, inspector;
beforeEach(async () => {
  ({ line, dispatcher, inspector } = await createInspectedLine(server));
});

async function openReportForm({ permission = 'granted' } = {}) {
  const app = await launchApp(server, inspector, {
    location: '/report',
    prepareAdapters: ({ locationSource }) => {
      locationSource.permission = permission;
    },
  });
  await screen.findByLabelText('Chainage');
  return app;
}

function expectChainage(text) {
  expect(screen.getByLabelText('Chainage')).toHaveDisplayValue(text);
}

describe('the chainage', () => {
  test('follows the GPS while the form is untouched', async () => {
    const app = await openReportForm();
    await emitGpsReading(app, line, 10);
    await emitGpsReading(app, line, 10.35);
    expectChainage('K10+350');
  });

  test('holds its value once the report is started', async () => {
    const app = await openReportForm();
    await emitGpsReading(app, line, 10);
    await pressControl('radio', 'High');
    await emitGpsReading(app, line, 10.35);
    expectChainage('K10+000');
    expect(screen.getByText(/You are now at K10\+350/)).toBeOnTheScreen();
  });

  test('retains typed text when a fix arrives', async () => {
    const app = await openReportForm();
    await enterText('Chainage', '12,35');
    await emitGpsReading(app, line, 10);
    expectChainage('12,35');
  });

  test('returns to the GPS on request', async () => {
    const app = await openReportForm();
    await emitGpsReading(app, line, 10);
    await enterText('Chainage', '12,35');
    await pressButton('Use my position');
    expectChainage('K10+000');
  });

  test.each([
    ['an inaccurate fix', { accuracyM: 10.1 }, /Poor GPS accuracy/],
    ['a fix off the line', { lat: 31 }, /Off the line/],
    ['an old fix', { time: '2027-01-08T00:59:00.000Z' }, /Waiting for GPS/],
  ])('is not taken from %s', async (_name, overrides, expectedHint) => {
    await emitGpsReading(await openReportForm(), line, 10, overrides);
    expectChainage('');
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test('is cleared when the fixes stop before the report is started', async () => {
    const app = await openReportForm();
    await emitGpsReading(app, line, 10);
    await app.advanceTime(15_000);
    expectChainage('');
  });

  test.each([
    ['K12+35', /metres need three digits/],
    ['K30+001', /must lie within the line/],
  ])('%s is refused with a message', async (chainage, expectedMessage) => {
    await openReportForm();
    await fillReport({ chainage });
    await pressButton('Send report');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('that is refused is explained, and a typed chainage is sent', async () => {
    await openReportForm({ permission: 'denied' });
    await screen.findByText(/Position sharing is required/);
    await sendReport({ chainage: 'k12 + 350' });
    expect(await waitForHazards(dispatcher, 1)).toMatchObject([{ km: 12.35 }]);
  });

  test('that is granted in the settings is used on return', async () => {
    const app = await openReportForm({ permission: 'denied' });
    app.adapters.locationSource.permission = 'granted';
    await act(() => app.adapters.system.emitForeground(true));
    await emitGpsReading(app, line, 10);
    expectChainage('K10+000');
  });

  test('is not watched on another tab', async () => {
    const app = await openReportForm();
    await emitGpsReading(app, line, 10);
    await pressControl('tab', 'My reports');
    await waitFor(() =>
      expect(app.adapters.locationSource.watchers.size).toBe(0)
    );
  });
});

describe('photos', () => {
  async function choosePhotos(photoCount) {
    const app = await openReportForm();
    app.adapters.imagePicker.photos = Array(photoCount).fill(
      createTestFile('photo.jpg', 'content')
    );
    await pressButton('Choose photos');
  }

  test('are limited to five', async () => {
    await choosePhotos(6);
    await screen.findByText('5 of 5');
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  test('can be removed', async () => {
    await choosePhotos(2);
    await pressButton('Remove photo 1');
    await pressButton('Remove');
    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });

  test('are skipped when the camera is refused', async () => {
    const app = await openReportForm();
    app.adapters.imagePicker.photos = 'denied';
    await pressButton('Take a photo');
    await screen.findByText(/photos are skipped/);
    await sendReport({ chainage: '10' });
    expect(await waitForHazards(dispatcher, 1)).toMatchObject([{ photos: [] }]);
  });
});

test('a high risk previews its zone', async () => {
  await openReportForm();
  await fillReport({ chainage: '10', risk: 'High' });
  expect(
    screen.getByText('Protects K9+800 to K10+200 once sent.')
  ).toBeOnTheScreen();
});

test('a draft survives a visit to another tab', async () => {
  const app = await openReportForm();
  await emitGpsReading(app, line, 10);
  await fillReport({ description: 'Washout' });
  await pressControl('tab', 'My reports');
  await pressControl('tab', 'Report');
  await pressButton('Send report');
  expect(await waitForHazards(dispatcher, 1)).toMatchObject([
    { km: 10, description: 'Washout' },
  ]);
});

test('a report that the device cannot store stays in the form', async () => {
  const app = await openReportForm();
  await fillReport({ chainage: '10', description: 'Washout' });
  app.adapters.keyValueStorage.writeItem = () =>
    Promise.reject(new Error('Disk full'));
  await pressButton('Send report');
  await screen.findByText(/could not be saved/);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Washout');
});

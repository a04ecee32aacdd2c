import { screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { prefillTrip } from '../../support/app/trip-actions.ts';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../support/app/user-actions.ts';
import { createTestLineWithTrain } from '../../support/test-line.ts';
import { createTestTrip, TRIP_DATE } from '../../support/test-trips.ts';

const server = setUpTestServer();

let context;
beforeEach(async () => {
  context = await createTestLineWithTrain(server);
});

async function openTrip() {
  const { id } = await createTestTrip(context);
  await launchApp(server, context.dispatcher, { location: `/trip/${id}` });
}

async function generateTrip() {
  await pressButton('Generate');
  await screen.findByRole('img', { name: /^Train working diagram/ });
}

async function listStops(date = TRIP_DATE) {
  const { items } = await context.dispatcher.getJson('/running-plans', {
    date,
  });
  return items.flatMap((plan) => plan.stops);
}

test('"Next day" corrects a time that is earlier than the one before it', async () => {
  await launchApp(server, context.dispatcher, { location: '/trip/new' });
  await prefillTrip('23:20');
  await pickDateTime('Arrival: 23:51', '00:20');
  await pressButton('Generate');
  await pressControl('checkbox', 'Next day');
  await generateTrip();
  expect((await listStops())[2]).toMatchObject({
    arr: '00:20',
    arrDayOffset: 1,
  });
});

test('an edit replaces the times of the trip', async () => {
  await openTrip();
  await pressButton('Edit');
  await pickDateTime('Arrival: 08:50', '08:55');
  await generateTrip();
  expect((await listStops()).map((stop) => stop.arr)).toEqual([
    null,
    '08:20',
    '08:55',
  ]);
});

test('a return trip starts from the last station after the turnaround', async () => {
  await openTrip();
  await pressButton('Add return trip');
  await generateTrip();
  expect(await listStops()).toContainEqual(
    expect.objectContaining({ stationName: 'Summit', dep: '09:05' })
  );
});

test('a shift moves every time', async () => {
  await openTrip();
  await pressButton('Shift times');
  await pressControl('radio', 'Earlier');
  await enterText('Minutes', '25');
  await pressButton('Shift');
  expect(
    await screen.findByText('Arrival 07:55 · Departure 08:00')
  ).toBeOnTheScreen();
});

test('a copy repeats the trip on the next day', async () => {
  await openTrip();
  await pressButton('Copy to another day');
  await pressButton('Copy');
  await screen.findByText('Trip copied to Sat 9 Jan');
  expect(await listStops('2027-01-09')).toEqual(await listStops());
});

test('a confirmed deletion removes the trip', async () => {
  await openTrip();
  await pressButton('Delete trip');
  await pressButton('Delete');
  await screen.findByText('Trip deleted');
  expect(await listStops()).toEqual([]);
});

test('the diagram offers the return of a generated trip, and then a new trip', async () => {
  await launchApp(server, context.dispatcher, { location: '/trip/new' });
  await prefillTrip('10:00');
  await generateTrip();
  await pressButton('Add return trip');
  await generateTrip();
  expect(
    await screen.findByRole('button', { name: 'New trip' })
  ).toBeOnTheScreen();
});

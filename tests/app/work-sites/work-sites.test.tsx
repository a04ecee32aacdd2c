import { screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { enterText, pressButton } from '../../support/app/user-actions.ts';
import { createTestCrew } from '../../support/test-line.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import {
  approveTestPlan,
  createTestLineWithCrew,
  toLineInstant,
} from '../../support/test-plans.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

async function createWorkSite({ checkedInHeadcount } = {}) {
  const testLine = await createTestLineWithCrew(server);
  const { id } = await approveTestPlan(testLine);
  if (checkedInHeadcount) {
    await testLine.crew.postJson(`/work-sites/${id}/check-in`, {
      headcount: checkedInHeadcount,
    });
  }
  return { ...testLine, id };
}

async function enterLineClear(headcountText) {
  await pressButton('Line clear');
  await enterText('People counted off the line', headcountText);
}

test('a unit checks in with its actual headcount', async () => {
  const { crew } = await createWorkSite();
  await launchApp(server, crew);
  await pressButton('Check in');
  await enterText('People going on the line', '12');
  await pressButton('Confirm check-in');
  expect(
    await screen.findByText('12 people checked in at 09:00')
  ).toBeOnTheScreen();
});

test('an offline check-in tells the crew to call the dispatcher', async () => {
  const { crew } = await createWorkSite();
  const app = await launchApp(server, crew);
  await pressButton('Check in');
  app.goOffline();
  await pressButton('Confirm check-in');
  expect(await screen.findByText(/may not be recorded/)).toBeOnTheScreen();
});

test('line clear with a different headcount is refused', async () => {
  const { crew } = await createWorkSite({ checkedInHeadcount: 12 });
  await launchApp(server, crew);
  await enterLineClear('11');
  await pressButton('Report line clear');
  expect(
    await screen.findByText(/12 checked in, but 11 counted/)
  ).toBeOnTheScreen();
});

test('line clear removes the site from Today', async () => {
  const { crew } = await createWorkSite({ checkedInHeadcount: 12 });
  await launchApp(server, crew);
  await enterLineClear('12');
  await pressButton('Report line clear');
  expect(await screen.findByText('No work left today')).toBeOnTheScreen();
});

test("Today omits another unit's site", async () => {
  const { line } = await createWorkSite();
  await launchApp(server, await createTestCrew(server, line));
  expect(await screen.findByText('No work left today')).toBeOnTheScreen();
});

test('a started site without a check-in is cleared with a headcount of 0', async () => {
  const testLine = await createTestLineWithCrew(server);
  await approveTestPlan(testLine, { startAt: toLineInstant('08:00') });
  await launchApp(server, testLine.crew);
  await enterLineClear('0');
  await pressButton('Report line clear');
  expect(await screen.findByText('No work left today')).toBeOnTheScreen();
});

test('the dispatcher records line clear from a radio call', async () => {
  const { dispatcher, id } = await createWorkSite({ checkedInHeadcount: 12 });
  await launchApp(server, dispatcher, { location: `/work-site/${id}` });
  await enterLineClear('12');
  await enterText('Reason', 'Foreman, channel 3');
  await pressButton('Report line clear');
  expect(
    await screen.findByText(/12 people · Foreman, channel 3/)
  ).toBeOnTheScreen();
});

test('a check-in before the start says that the order is not valid yet', async () => {
  const { crew } = await createWorkSite();
  await launchApp(server, crew);
  await pressButton('Check in');
  expect(
    await screen.findByText(/not valid until Fri 8 Jan 10:00/)
  ).toBeOnTheScreen();
});

test('signing out while checked in says that the train warnings stop', async () => {
  const { crew } = await createWorkSite({ checkedInHeadcount: 14 });
  await launchApp(server, crew, { location: '/account' });
  await pressButton('Sign out');
  expect(
    await screen.findByText(/stop warning you of trains/)
  ).toBeOnTheScreen();
});

test('the diagram counts a started crew that has not checked in', async () => {
  const testLine = await createTestLineWithCrew(server);
  await approveTestPlan(testLine, { startAt: toLineInstant('09:00') });
  await launchApp(server, testLine.dispatcher);
  expect(await screen.findByText(/14 not checked in/)).toBeOnTheScreen();
});

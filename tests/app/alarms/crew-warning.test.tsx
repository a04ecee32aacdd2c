import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { pressControl } from '../../support/app/user-actions.ts';
import { openTestWorkSite, sendRun } from '../../support/test-alarms.ts';
import { uploadTestSeal } from '../../support/test-orders.ts';
import { createTestLineWithCrew } from '../../support/test-plans.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = setUpTestServer();
beforeAll(() => uploadTestSeal(server));

const NO_TRAIN_TEXT = 'No train approaching within 2 km';

async function launchCheckedInCrew(planOverrides) {
  const sessions = await createTestLineWithCrew(server);
  const terminal = await connectTestTerminal(server, sessions.line);
  const plan = await openTestWorkSite(sessions, planOverrides);
  const app = await launchApp(server, sessions.crew);
  await screen.findByText(NO_TRAIN_TEXT);
  return { ...sessions, ...app, ...app.adapters, terminal, plan };
}

test('an approaching train is announced on another tab', async () => {
  const { terminal, advanceTime, speech, haptics } =
    await launchCheckedInCrew();
  await pressControl('tab', 'Plans');
  await sendRun(terminal, 10.49, 60);
  await advanceTime(1000);
  await screen.findByText('Train approaching');
  expect(speech.spokenTexts).toContain(
    'Train approaching, either track, 1.5 kilometres. Stand clear.'
  );
  expect(haptics.playedPatterns).toContain('alarm');
});

test('a distant train is shown without sound', async () => {
  const { terminal, advanceTime, soundPlayer } = await launchCheckedInCrew();
  await sendRun(terminal, 6.99, 60);
  await advanceTime(1000);
  expect(await screen.findByText(/57001 .* 5\.0 km away/)).toBeOnTheScreen();
  expect(soundPlayer.playedSounds).toEqual([]);
});

test('a dead connection is announced, and is never shown as no train', async () => {
  const { goOffline, soundPlayer } = await launchCheckedInCrew();
  await goOffline();
  await screen.findByText('Train positions unknown');
  expect(screen.queryByText(NO_TRAIN_TEXT)).toBeNull();
  expect(soundPlayer.playedSounds).toContain('alarm');
});

test('a stale train that could be within 2 km is announced as unknown', async () => {
  const { terminal, advanceTime } = await launchCheckedInCrew();
  await sendRun(terminal, 8.5, 60);
  await advanceTime(120_000);
  expect(
    await screen.findByText(/Train 57001 could be within 2 km/)
  ).toBeOnTheScreen();
  expect(screen.queryByText(NO_TRAIN_TEXT)).toBeNull();
});

test('the screen stays awake until the line is reported clear', async () => {
  const { crew, plan, system } = await launchCheckedInCrew();
  expect(system.wakeLockCount).toBe(1);
  await crew.postJson(`/work-sites/${plan.id}/line-clear`, {
    headcount: plan.headcount,
  });
  await waitFor(() => expect(system.wakeLockCount).toBe(0));
});

test('leaving the app notifies that warnings are paused', async () => {
  const { system, notifier } = await launchCheckedInCrew();
  await act(() => system.emitForeground(false));
  expect(notifier.notifications).toMatchObject([
    { title: 'Train warnings are paused' },
  ]);
});

test('leaving the app says that warnings are paused', async () => {
  const { system, speech } = await launchCheckedInCrew();
  await act(() => system.emitForeground(false));
  expect(speech.spokenTexts).toEqual([
    expect.stringMatching(/^Train warnings are paused/),
  ]);
});

test('an overrun is announced', async () => {
  const endAt = new Date(server.getNowMs() + 10_000).toISOString();
  const { advanceTime, speech } = await launchCheckedInCrew({ endAt });
  await advanceTime(10_000);
  await screen.findByRole('alert', { name: 'Work site overrun' });
  expect(speech.spokenTexts).toEqual([
    expect.stringMatching(/^Work site overrun/),
  ]);
});

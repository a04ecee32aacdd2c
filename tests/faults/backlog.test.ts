import { MS_PER_HOUR, MS_PER_SECOND } from '@railhead/domain';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { startProductionServer } from '../support/production-server.ts';
import { recordEvents } from '../support/record-events.ts';
import { createFixReading } from '../support/test-line.ts';
import { startSite } from './support/site.ts';

const OUTAGE_DURATION_MS = 8 * MS_PER_HOUR;
const BUFFERED_FIX_COUNT = OUTAGE_DURATION_MS / MS_PER_SECOND;
/** If live fixes queued behind the backlog, at most one would arrive during it. */
const MIN_LIVE_FIX_COUNT = 10;

const server = await startProductionServer();
afterAll(() => server.stop());
const site = await startSite(server);
afterAll(() => site.stop());
const [dispatcher] = site.dispatchers;
const [terminal] = site.terminals;

/** Buffers a run from K2 to K10, and returns its newest reading. */
async function recordOutage() {
  const startMs = Date.now() - OUTAGE_DURATION_MS;
  for (let index = 0; index < BUFFERED_FIX_COUNT; index++) {
    const km = 2 + (8 * index) / BUFFERED_FIX_COUNT;
    await terminal.buffer.appendReading(
      createFixReading(site.line, km, startMs + index * MS_PER_SECOND)
    );
  }
  return terminal.buffer.readNewestReading();
}

function waitForPosition({ time }) {
  const getShownTime = () =>
    dispatcher.getSyncState().liveLine?.positions[terminal.train.id]?.time;
  return vi.waitUntil(() => getShownTime() === time, {
    interval: 10,
    timeout: 15_000,
  });
}

/** Sends each live fix once the dispatcher has the previous one, and returns their count. */
async function sendLiveFixesUntilBufferEmpty() {
  let fixCount = 0;
  while (await terminal.buffer.readNewestReading()) {
    const reading = createFixReading(site.line, 10, Date.now());
    void terminal.uploader.sendAcceptedReading(reading);
    await waitForPosition(reading);
    fixCount++;
  }
  return fixCount;
}

terminal.link.cutLink();
const newestBufferedReading = await recordOutage();
const positionEvents = recordEvents(dispatcher.socket, 'position');
let liveFixCount;

beforeAll(async () => {
  terminal.link.restoreLink();
  await waitForPosition(newestBufferedReading);
  liveFixCount = await sendLiveFixesUntilBufferEmpty();
});

test('live positions arrive while 8 hours of fixes are uploaded', () => {
  expect(liveFixCount).toBeGreaterThanOrEqual(MIN_LIVE_FIX_COUNT);
});

test('the dispatcher sees no position from within the outage', () => {
  expect(
    positionEvents
      .flat()
      .filter(({ time }) => time < newestBufferedReading.time)
  ).toEqual([]);
});

test('every buffered and live fix is stored', async () => {
  expect(
    await server.runQuery('SELECT count(*)::int FROM position_fix')
  ).toEqual([{ count: BUFFERED_FIX_COUNT + liveFixCount }]);
});

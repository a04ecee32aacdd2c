import { afterAll, describe, expect, test } from 'vitest';

import { listOpenAlarms, sendRun } from '../../support/test-alarms.ts';
import { createTestLine } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function createTwoTrainLine() {
  const { line, dispatcher } = await createTestLine(server);
  const first = await connectTestTerminal(server, line, '57001');
  const second = await connectTestTerminal(server, line, '57003');
  return { dispatcher, first, second };
}

test('two closing trains raise one alarm that both drivers see', async () => {
  const { first, second } = await createTwoTrainLine();
  await Promise.all([sendRun(first, 5, 60), sendRun(second, 6.4, -40)]);
  const alarms = await listOpenAlarms(first.driver);
  expect(alarms).toMatchObject([
    {
      kind: 'train_proximity',
      trainId: first.train.id,
      otherTrainId: second.train.id,
    },
  ]);
  expect(await listOpenAlarms(second.driver)).toEqual(alarms);
});

test('a coupling movement raises no alarm', async () => {
  const { dispatcher, first, second } = await createTwoTrainLine();
  await sendRun(second, 5.05, 0);
  await sendRun(first, 5, 10);
  expect(await listOpenAlarms(dispatcher)).toEqual([]);
});

test('a stale train stays an obstacle', async () => {
  const { dispatcher, first, second } = await createTwoTrainLine();
  await second.sendFix(5.4);
  await server.advanceTime(600_000);
  await sendRun(first, 5, 40);
  expect(await listOpenAlarms(dispatcher)).toHaveLength(1);
});

test('a train that was taken off the line is no obstacle', async () => {
  const { dispatcher, first, second } = await createTwoTrainLine();
  await second.sendFix(5.4);
  await dispatcher.postJson(`/trains/${second.train.id}/take-off-line`);
  await sendRun(first, 5, 40);
  expect(await listOpenAlarms(dispatcher)).toEqual([]);
});

describe('a train that needs 170 s to leave a tunnel', () => {
  test.each([
    [349, []],
    [350, [{ kind: 'tunnel_overdue' }]],
  ])(
    'after %i s of silence raises %j',
    async (silenceSeconds, expectedAlarms) => {
      const { dispatcher, first } = await createTwoTrainLine();
      await sendRun(first, 15.2, 36);
      await server.advanceTime(silenceSeconds * 1000);
      expect(await listOpenAlarms(dispatcher)).toMatchObject(expectedAlarms);
    }
  );

  test('raises no alarm once it has left', async () => {
    const { dispatcher, first } = await createTwoTrainLine();
    await sendRun(first, 15.2, 36);
    await server.advanceTime(180_000);
    await first.sendFix(17);
    await server.advanceTime(600_000);
    expect(await listOpenAlarms(dispatcher)).toEqual([]);
  });
});

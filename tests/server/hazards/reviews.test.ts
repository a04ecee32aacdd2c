import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { recordEvents } from '../../support/record-events.ts';
import {
  createInspectedLine,
  reportTestHazard,
} from '../../support/test-hazard.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let line, dispatcher, inspector;
beforeEach(async () => {
  ({ line, dispatcher, inspector } = await createInspectedLine(server, {
    endKm: 40,
  }));
});

function postAction(hazard, action, body) {
  return dispatcher.http.post(`/hazards/${hazard.id}/${action}`, body);
}

describe('confirming a zone', () => {
  test('records the review on the existing zone', async () => {
    const hazard = await reportTestHazard(inspector);
    const { data } = await postAction(hazard, 'confirm-zone');
    expect(data.zone).toEqual({
      ...hazard.zone,
      confirmedAt: expect.any(String),
    });
  });

  test('with new bounds publishes a new version', async () => {
    const hazard = await reportTestHazard(inspector, { km: 10 });
    const events = recordEvents(
      await inspector.connectSocket(),
      'zone:changed'
    );

    await postAction(hazard, 'confirm-zone', { fromKm: 10.6, toKm: 9.5 });

    await expect
      .poll(() => events)
      .toMatchObject([
        { zone: { id: hazard.zone.id, fromKm: 9.5, toKm: 10.6, version: 2 } },
      ]);
  });

  test('is refused for bounds that exclude the hazard', async () => {
    const hazard = await reportTestHazard(inspector, { km: 10 });
    expect(
      await postAction(hazard, 'confirm-zone', { fromKm: 10.1 })
    ).toMatchObject({
      status: 422,
      data: { message: 'The zone must include the hazard at K10+000.' },
    });
  });

  test('is refused for a hazard without one', async () => {
    const hazard = await reportTestHazard(inspector, { risk: 'low' });
    expect((await postAction(hazard, 'confirm-zone')).data.code).toBe(
      'zone_missing'
    );
  });
});

describe('raising the risk', () => {
  test('creates the zone', async () => {
    const hazard = await reportTestHazard(inspector, {
      km: 10,
      risk: 'medium',
    });
    expect((await postAction(hazard, 'raise-risk')).data).toMatchObject({
      risk: 'high',
      reportedRisk: 'medium',
      status: 'zoned',
      zone: { fromKm: 9.8, toKm: 10.2, active: true },
    });
  });

  test('is refused once the line no longer includes the hazard', async () => {
    const hazard = await reportTestHazard(inspector, { km: 35, risk: 'low' });
    await server.admin.patchJson(`/lines/${line.id}`, { endKm: 30 });
    expect((await postAction(hazard, 'raise-risk')).status).toBe(409);
  });

  test('twice at once creates one zone', async () => {
    const hazard = await reportTestHazard(inspector, { risk: 'low' });
    const [first, second] = await Promise.all([
      postAction(hazard, 'raise-risk'),
      postAction(hazard, 'raise-risk'),
    ]);
    expect(second.data.zone.id).toBe(first.data.zone.id);
  });
});

describe('closing a hazard', () => {
  test('lifts its zone', async () => {
    const hazard = await reportTestHazard(inspector);
    expect((await postAction(hazard, 'close')).data).toMatchObject({
      status: 'closed',
      zone: { active: false, liftedAt: expect.any(String) },
    });
  });

  test('stores the note and the dispatcher', async () => {
    const hazard = await reportTestHazard(inspector);
    expect(
      (await postAction(hazard, 'close', { note: 'Rock removed' })).data
    ).toMatchObject({
      closeNote: 'Rock removed',
      closedByName: dispatcher.user.name,
    });
  });

  test('leaves an overlapping zone active', async () => {
    const closed = await reportTestHazard(inspector, { km: 10 });
    const { id } = await reportTestHazard(inspector, { km: 10.1 });
    await postAction(closed, 'close');
    expect((await dispatcher.getJson(`/hazards/${id}`)).zone.active).toBe(true);
  });

  test('is not undone by a late retry of the report', async () => {
    const hazard = await reportTestHazard(inspector);
    await postAction(hazard, 'close');
    expect(await reportTestHazard(inspector, { id: hazard.id })).toMatchObject({
      status: 'closed',
      zone: { active: false },
    });
  });

  test('is refused for an inspector', async () => {
    const { id } = await reportTestHazard(inspector);
    expect((await inspector.http.post(`/hazards/${id}/close`)).status).toBe(
      403
    );
  });

  test('is refused for the dispatcher of another line', async () => {
    const otherLine = await createInspectedLine(server);
    const hazard = await reportTestHazard(otherLine.inspector);
    expect((await postAction(hazard, 'close')).status).toBe(404);
  });

  test.each(['close', 'confirm-zone', 'raise-risk'])(
    'prevents a later %s',
    async (action) => {
      const hazard = await reportTestHazard(inspector);
      await postAction(hazard, 'close');
      expect((await postAction(hazard, action)).data.code).toBe(
        'hazard_closed'
      );
    }
  );
});

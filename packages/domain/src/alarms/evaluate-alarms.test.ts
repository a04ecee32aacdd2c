import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createLineOccupancy,
  createTrain,
  createTrainFromFixes,
  createWorkSite,
  createZone,
  getInstant,
  listMovements,
} from '../../../../tests/support/occupancy-fixtures.ts';
import { evaluateLine, evaluateMovements } from './evaluate-alarms.ts';

const zones = [createZone()];

function listRaisedKinds(transitions) {
  return transitions.flatMap((transition) => transition.occurrence?.kind ?? []);
}

function runFixes(chainagesKm, { train: overrides, ...records } = {}) {
  const train = createTrainFromFixes(chainagesKm, overrides);
  const line = createLineOccupancy({ zones, ...records, trains: [train] });
  return listRaisedKinds(
    evaluateMovements(line, [], listMovements(train, line.tunnels))
  );
}

function listAlarmKinds(records) {
  return listRaisedKinds(evaluateLine(createLineOccupancy(records), []));
}

/** The transitions from the alarms of `before` to the state `after`. */
function listTransitionTypes(before, after) {
  const activeAlarms = evaluateLine(createLineOccupancy(before), []).map(
    ({ occurrence }) => occurrence
  );
  return evaluateLine(
    createLineOccupancy({ ...before, ...after }),
    activeAlarms
  ).map(({ type }) => type);
}

describe('zone entry', () => {
  test('alarms on the boundary', () => {
    expect(runFixes([9.79, 9.8])).toEqual(['zone_entry']);
  });

  test('does not alarm one millimetre before the boundary', () => {
    expect(runFixes([9.79, 9.799999])).toEqual([]);
  });

  test('alarms when two fixes lie on either side of the zone', () => {
    expect(runFixes([9.7, 10.3])).toEqual(['zone_entry']);
  });

  test('alarms for a zone in a tunnel that continues the occupied one', () => {
    const tunnels = [
      { fromKm: 7, toKm: 8 },
      { fromKm: 8, toKm: 9 },
      { fromKm: 8.9, toKm: 11 },
    ];
    expect(runFixes([6.99, 7.01], { tunnels })).toEqual(['zone_entry']);
  });

  test('alarms once for any fixes within 50 m of the zone', () => {
    const nearbyKm = fc
      .integer({ min: 9751, max: 10_249 })
      .map((m) => m / 1000);
    fc.assert(
      fc.property(fc.array(nearbyKm), (chainagesKm) => {
        expect(runFixes([10, ...chainagesKm])).toHaveLength(1);
      })
    );
  });

  test('alarms again after the train was 50 m clear', () => {
    expect(runFixes([9.81, 9.75, 9.81])).toHaveLength(2);
  });

  test('ignores a zone on the other track', () => {
    const records = {
      zones: [createZone({ track: 'down' })],
      train: { track: 'up' },
    };

    expect(runFixes([9.7, 10], records)).toEqual([]);
  });

  test('alarms for each of two overlapping zones', () => {
    const records = { zones: [createZone(), createZone({ id: 'second' })] };

    expect(runFixes([9.7, 10], records)).toHaveLength(2);
  });

  test('alarms when propelled wagons reach the zone', () => {
    expect(
      runFixes([9.49, 9.5], { train: { lengthM: 300, wagonSide: 'up' } })
    ).toEqual(['zone_entry']);
  });

  test('does not alarm for wagons behind the locomotive', () => {
    expect(
      runFixes([9.49, 9.5], { train: { lengthM: 300, wagonSide: 'down' } })
    ).toEqual([]);
  });

  test('alarms at the portal for a zone inside the tunnel', () => {
    expect(
      runFixes([7.99, 8.01], { tunnels: [{ fromKm: 8, toKm: 12 }] })
    ).toEqual(['zone_entry']);
  });

  test('alarms once when fixes alternate across that portal', () => {
    expect(
      runFixes([7.997, 8.003, 7.997, 8.003], {
        tunnels: [{ fromKm: 8, toKm: 12 }],
      })
    ).toHaveLength(1);
  });

  test.each([
    [14, []],
    [15, ['zone_entry']],
  ])(
    'treats %i s of silence before that portal as %j',
    (elapsedSeconds, expectedKinds) => {
      const tunnels = [{ fromKm: 8, toKm: 12 }];

      expect(
        listAlarmKinds({
          zones,
          tunnels,
          trains: [createTrain(7.9, 40)],
          elapsedSeconds,
        })
      ).toEqual(expectedKinds);
    }
  );

  test('does not alarm for the projected range of a stale train', () => {
    expect(
      listAlarmKinds({
        zones,
        trains: [createTrain(9, 60)],
        elapsedSeconds: 600,
      })
    ).toEqual([]);
  });

  test.each([
    ['the zone is lifted', { zones: [] }],
    ['the train is taken off the line', { trains: [] }],
  ])('re-arms when %s', (_name, after) => {
    expect(
      listTransitionTypes({ zones, trains: [createTrain(10, 0)] }, after)
    ).toEqual(['cleared']);
  });
});

describe('work site', () => {
  const trains = [createTrain(10, 0)];

  test.each([
    ['active', {}, ['work_site_entry']],
    ['not yet started', { startAt: getInstant(1) }, []],
    [
      'checked in early',
      { startAt: getInstant(1), checkedInAt: getInstant(0) },
      ['work_site_entry'],
    ],
    ['reported clear', { endedAt: getInstant(0) }, []],
    ['authorised for the train', { authorisedTrainIds: ['a'] }, []],
    [
      'authorised for another train',
      { authorisedTrainIds: ['b'] },
      ['work_site_entry'],
    ],
  ])('entry into a site that is %s', (_name, overrides, expectedKinds) => {
    expect(
      listAlarmKinds({ trains, workSites: [createWorkSite(overrides)] })
    ).toEqual(expectedKinds);
  });

  test.each([
    [3599, []],
    [3600, ['work_site_overrun']],
  ])(
    'after %i s of its last hour raises %j',
    (elapsedSeconds, expectedKinds) => {
      expect(
        listAlarmKinds({ workSites: [createWorkSite()], elapsedSeconds })
      ).toEqual(expectedKinds);
    }
  );

  test('stays protected after its end time', () => {
    expect(
      listAlarmKinds({
        trains,
        workSites: [createWorkSite()],
        elapsedSeconds: 7200,
      })
    ).toContain('work_site_entry');
  });
});

describe('overdue in a tunnel', () => {
  const tunnels = [{ fromKm: 5.1, toKm: 6 }];

  test.each([
    [279, []],
    [280, ['tunnel_overdue']],
  ])('%i s into a 100 s transit raises %j', (elapsedSeconds, expectedKinds) => {
    expect(
      listAlarmKinds({ tunnels, trains: [createTrain(5, 36)], elapsedSeconds })
    ).toEqual(expectedKinds);
  });

  test('is not postponed by drifting fixes', () => {
    const chainagesKm = [
      ...createTrain(5, 36).chainagesKm,
      ...Array(280).fill(5.5),
    ];

    expect(
      listAlarmKinds({ tunnels, trains: [createTrainFromFixes(chainagesKm)] })
    ).toEqual(['tunnel_overdue']);
  });

  test('expects the exit at the end of an overlapping tunnel', () => {
    expect(
      listAlarmKinds({
        tunnels: [...tunnels, { fromKm: 5.9, toKm: 8 }],
        trains: [createTrain(5, 36)],
        elapsedSeconds: 479,
      })
    ).toEqual([]);
  });

  test('alarms after 3 minutes when the speed is unknown', () => {
    expect(
      listAlarmKinds({
        tunnels,
        trains: [createTrainFromFixes([5.5])],
        elapsedSeconds: 180,
      })
    ).toEqual(['tunnel_overdue']);
  });
});

describe('train proximity', () => {
  const parkedTrain = createTrain(5.4, 0, { id: 'b' });
  const approach = { trains: [createTrain(5, 40), parkedTrain] };

  test('stays one alarm while the train brakes', () => {
    expect(
      listTransitionTypes(approach, {
        trains: [createTrain(5.1, 10), parkedTrain],
      })
    ).toEqual([]);
  });

  test('re-arms when the trains stop closing', () => {
    expect(
      listTransitionTypes(approach, {
        trains: [createTrain(5.1, 0), parkedTrain],
      })
    ).toEqual(['cleared']);
  });
});

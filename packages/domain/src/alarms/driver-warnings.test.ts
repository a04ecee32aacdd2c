import { describe, expect, test } from 'vitest';

import {
  createLineOccupancy,
  createTrain,
  createTrainFromFixes,
  createWorkSite,
  createZone,
} from '../../../../tests/support/occupancy-fixtures.ts';
import { listDriverWarnings } from './driver-warnings.ts';

function listWarnings(train, { otherTrains = [], ...records } = {}) {
  const line = createLineOccupancy({
    zones: [createZone()],
    ...records,
    trains: [train, ...otherTrains],
  });
  return listDriverWarnings(line, train.id);
}

describe('the zone banner', () => {
  test('shows from 2 km ahead', () => {
    expect(listWarnings(createTrain(7.8, 40))).toMatchObject([
      { level: 'warning', relation: 'ahead', distanceM: 2000 },
    ]);
  });

  test.each([
    ['over 2 km ahead', createTrain(7.799, 40)],
    ['behind', createTrain(10.3, 40)],
  ])('ignores a zone %s', (_name, train) => {
    expect(listWarnings(train)).toEqual([]);
  });

  test('ignores a zone on the other track', () => {
    expect(
      listWarnings(createTrain(9, 40, { track: 'up' }), {
        zones: [createZone({ track: 'down' })],
      })
    ).toEqual([]);
  });

  test.each([
    ['has stopped', [10.47, 10.48, 10.49, 10.5, 10.5, 10.5, 10.5]],
    [
      'has started to reverse',
      [10.47, 10.48, 10.49, 10.5, 10.497, 10.494, 10.491],
    ],
    ['has no known direction', [10.5]],
  ])('covers both sides when the train %s', (_name, chainagesKm) => {
    expect(listWarnings(createTrainFromFixes(chainagesKm))).toMatchObject([
      { relation: 'nearby' },
    ]);
  });

  test('counts from the leading wagon', () => {
    expect(
      listWarnings(createTrain(9, 40, { lengthM: 300, wagonSide: 'up' }))
    ).toMatchObject([{ distanceM: 500 }]);
  });

  test('keeps counting down when the fixes stop', () => {
    expect(
      listWarnings(createTrain(7, 36), { elapsedSeconds: 100 })
    ).toMatchObject([{ distanceM: 1800 }]);
  });

  test.each([
    { trainKm: 18.5, zoneKm: 24.8, warningCount: 1 },
    { trainKm: 18, zoneKm: 30, warningCount: 1 },
    { trainKm: 18, zoneKm: 30.001, warningCount: 0 },
    { trainKm: 17.999, zoneKm: 24.8, warningCount: 0 },
  ])(
    'with tunnel 20-28, a zone at $zoneKm gives $warningCount at $trainKm',
    ({ trainKm, zoneKm, warningCount }) => {
      const records = {
        tunnels: [{ fromKm: 20, toKm: 28 }],
        zones: [createZone({ fromKm: zoneKm, toKm: zoneKm + 0.4 })],
      };

      expect(listWarnings(createTrain(trainKm, 40), records)).toHaveLength(
        warningCount
      );
    }
  );

  test('looks through a tunnel in the down direction', () => {
    expect(
      listWarnings(createTrain(17, -40), {
        tunnels: [{ fromKm: 11, toKm: 15 }],
      })
    ).toMatchObject([{ relation: 'ahead', distanceM: 6800 }]);
  });
});

test('an authorised entry is a notice', () => {
  const records = {
    zones: [],
    workSites: [createWorkSite({ authorisedTrainIds: ['a'] })],
  };

  expect(listWarnings(createTrain(10, 10), records)).toMatchObject([
    { level: 'notice', relation: 'inside' },
  ]);
});

test('an alarm comes first, then warnings by distance', () => {
  const warnings = listWarnings(createTrain(9, 60), {
    workSites: [createWorkSite({ fromKm: 9.2, toKm: 9.3 })],
    otherTrains: [createTrain(10.5, -60, { id: 'b' })],
  });

  expect(warnings).toMatchObject([
    { kind: 'train', level: 'alarm' },
    { area: { kind: 'work_site' } },
    { area: { kind: 'zone' } },
  ]);
});

test('a zone in an overlapping tunnel shows from 2 km before the first portal', () => {
  const line = createLineOccupancy({
    trains: [createTrain(1.5, 40)],
    tunnels: [
      { fromKm: 3, toKm: 6 },
      { fromKm: 5, toKm: 11 },
    ],
    zones: [createZone()],
  });
  expect(listDriverWarnings(line, 'a')).toMatchObject([{ relation: 'ahead' }]);
});

import { describe, expect, test } from 'vitest';

import { createTrip, parseTimeMs } from '../running-plans/trip.fixtures.ts';
import { createTripComparer } from './stop-compliance.ts';

const OUTWARD = createTrip([
  [0, null, '08:00'],
  [10, '08:20', '08:25'],
  [20, '08:45'],
]);
const RETURN = createTrip([
  [20, null, '09:00'],
  [10, '09:20'],
  [0, '09:40'],
]);
const SECOND_OUTWARD = createTrip([
  [0, null, '10:00'],
  [10, '10:20'],
  [20, '10:45'],
]);

/** `chainagesByTime` holds one fix for each entry. Returns the results of each trip. */
function compareTrips(trips, chainagesByTime, now = '23:00') {
  const fixes = Object.entries(chainagesByTime).map(([time, km]) => ({
    timeMs: parseTimeMs(time),
    km,
  }));
  return trips.map(
    createTripComparer({ trips, fixes, nowMs: parseTimeMs(now) })
  );
}

function compareOutward(chainagesByTime, now) {
  return compareTrips([OUTWARD], chainagesByTime, now)[0];
}

function listMinutes(results) {
  return results.map((result) => result.minutes);
}

describe('the first stop', () => {
  test('a train that waits 40 minutes and leaves on time is on time', () => {
    const [origin] = compareOutward({
      '07:20': 0,
      '08:00': 0.05,
      '08:01': 0.5,
    });
    expect(origin).toMatchObject({
      status: 'on_time',
      field: 'dep',
      minutes: 0,
    });
  });

  test('shunting before the planned time is not a departure', () => {
    const [origin] = compareOutward(
      { '07:20': 0, '07:21': 0.4, '07:25': 0 },
      '07:30'
    );
    expect(origin.status).toBe('pending');
  });

  test('after a false start the second departure counts', () => {
    const [origin] = compareOutward({
      '08:00': 0,
      '08:01': 0.4,
      '08:03': 0,
      '08:09': 0,
      '08:29': 10,
    });
    expect(origin.minutes).toBe(9);
  });

  test('without a departure time the arrival is compared', () => {
    const trip = createTrip([
      [0, '08:00'],
      [10, '08:40'],
    ]);
    const [[origin]] = compareTrips([trip], {
      '08:01': 0,
      '08:20': 0,
      '08:40': 10,
    });
    expect(origin).toMatchObject({ field: 'arr', minutes: 1 });
  });
});

describe('a later stop', () => {
  test.each([
    ['08:25:00', 'on_time', 5],
    ['08:25:01', 'late', 5],
    ['08:15:00', 'on_time', -5],
    ['08:14:00', 'early', -6],
    ['08:19:50', 'on_time', 0],
  ])(
    'an arrival at %s for 08:20 is %s by %i minutes',
    (time, status, minutes) => {
      expect(compareOutward({ '08:00': 0, [time]: 10 })[1]).toMatchObject({
        status,
        minutes,
      });
    }
  );

  test('the first fix within 100 m gives the actual time', () => {
    const results = compareOutward({
      '08:18': 9.899,
      '08:19': 9.9,
      '08:30': 10,
    });
    expect(results[1].actualMs).toBe(parseTimeMs('08:19'));
  });

  test('fixes 150 m either side give an estimated time', () => {
    expect(compareOutward({ '08:19': 9.85, '08:23': 10.15 })[1]).toMatchObject({
      actualMs: parseTimeMs('08:21'),
      estimated: true,
    });
  });

  test('a passage in the opposite direction on the way to the start is ignored', () => {
    const results = compareOutward({
      '07:00': 20,
      '07:20': 10,
      '07:40': 0,
      '08:00': 0,
      '08:21': 10,
      '08:47': 20,
    });
    expect(listMinutes(results)).toEqual([0, 1, 2]);
  });

  test('a train first seen after its first stop keeps its other times', () => {
    expect(
      listMinutes(compareOutward({ '08:10': 5, '08:21': 10, '08:47': 20 }))
    ).toEqual([null, 1, 2]);
  });

  test.each([
    ['08:50:00', 'pending'],
    ['08:50:01', 'missed'],
  ])(
    'an unreached stop of a trip that ends at 08:45 is, at %s, %s',
    (now, expected) => {
      expect(compareOutward({ '08:00': 0, '08:10': 5 }, now)[1].status).toBe(
        expected
      );
    }
  );

  test('the same run on the next day does not count', () => {
    expect(
      listMinutes(compareOutward({ '32:00': 0, '32:20': 10, '32:45': 20 }))
    ).toEqual([null, null, null]);
  });
});

describe('several trips', () => {
  test('an outward trip that arrives after the return is due keeps its own times', () => {
    const results = compareTrips([OUTWARD, RETURN], {
      '09:00': 0,
      '09:20': 10,
      '09:45': 20,
      '09:50': 20,
      '10:10': 10,
      '10:30': 0,
    });
    expect(results.map(listMinutes)).toEqual([
      [60, 60, 60],
      [50, 50, 50],
    ]);
  });

  test('a trip that never ran does not take the visits of the next one', () => {
    const results = compareTrips([OUTWARD, SECOND_OUTWARD], {
      '07:00': 0,
      '09:58': 0,
      '10:19': 10,
      '10:45': 20,
    });
    expect(results.map(listMinutes)).toEqual([
      [null, null, null],
      [-2, -1, 0],
    ]);
  });

  test('a second trip that runs 20 minutes early keeps its own visits', () => {
    const results = compareTrips([OUTWARD, SECOND_OUTWARD], {
      '08:00': 0,
      '08:20': 10,
      '08:45': 20,
      '09:30': 0,
      '09:40': 0,
      '10:00': 10,
      '10:25': 20,
    });
    expect(results.map(listMinutes)).toEqual([
      [0, 0, 0],
      [-20, -20, -20],
    ]);
  });

  test('noise at the station radius is not an arrival of the return trip', () => {
    const [, returnResults] = compareTrips(
      [OUTWARD, RETURN],
      { '09:10:00': 0.098, '09:10:01': 0.102, '09:10:02': 0.099, '09:11': 0.5 },
      '09:12'
    );
    expect(returnResults[2].status).toBe('pending');
  });
});

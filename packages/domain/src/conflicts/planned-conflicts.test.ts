import { describe, expect, test } from 'vitest';

import { createTrip, parseTimeMs } from '../running-plans/trip.fixtures.ts';
import {
  findPlannedConflicts,
  OVERRUN_FORECAST_MS,
  toWorkSiteOccupancy,
} from './planned-conflicts.ts';

const UP_TRIP = createTrip(
  [
    [0, null, '08:00'],
    [10, '08:20', '08:30'],
    [20, '08:50'],
  ],
  { track: 'up' }
);

function findTrainConflicts(rows, options) {
  const trips = [UP_TRIP, createTrip(rows, { trainId: '57003', ...options })];
  return findPlannedConflicts({ trips, workSites: [], zones: [] });
}

function findSiteConflicts(start, end, { trip = UP_TRIP, ...fields } = {}) {
  const site = {
    id: 'site',
    fromKm: 4,
    toKm: 6,
    track: 'both',
    startMs: parseTimeMs(start),
    endMs: parseTimeMs(end),
    ...fields,
  };
  return findPlannedConflicts({
    trips: [trip],
    workSites: [site],
    zones: [],
  });
}

describe('train and train', () => {
  const OPPOSING_ROWS = [
    [10, null, '08:00'],
    [0, '08:20'],
  ];

  test('opposing trips meet where their lines cross', () => {
    expect(findTrainConflicts(OPPOSING_ROWS)).toMatchObject([
      {
        kind: 'train_train',
        encounter: 'meet',
        km: 5,
        timeMs: parseTimeMs('08:10'),
      },
    ]);
  });

  test('trips on different tracks do not conflict', () => {
    expect(findTrainConflicts(OPPOSING_ROWS, { track: 'down' })).toEqual([]);
  });

  test('passing a train that waits at a station is not a conflict', () => {
    expect(
      findTrainConflicts([
        [20, null, '08:05'],
        [0, '08:45'],
      ])
    ).toEqual([]);
  });

  test('a departure at the instant of the opposing arrival is not a conflict', () => {
    expect(
      findTrainConflicts([
        [10, null, '08:20'],
        [0, '08:40'],
      ])
    ).toEqual([]);
  });

  test('a departure one second before the opposing arrival is a conflict', () => {
    expect(
      findTrainConflicts([
        [10, null, '08:19:59'],
        [0, '08:40'],
      ])
    ).toHaveLength(1);
  });

  test('the faster train is the one that overtakes', () => {
    expect(
      findTrainConflicts([
        [0, null, '08:05'],
        [10, '08:15'],
      ])
    ).toMatchObject([
      { encounter: 'overtake', km: 5, plan: { trainId: '57003' } },
    ]);
  });

  test('a following train that never catches up is not a conflict', () => {
    expect(
      findTrainConflicts([
        [0, null, '08:05'],
        [10, '08:21'],
      ])
    ).toEqual([]);
  });

  test('two trains with identical times conflict', () => {
    expect(
      findTrainConflicts([
        [0, null, '08:00'],
        [10, '08:20'],
      ])
    ).toHaveLength(1);
  });

  test('two concurrent trips of one train overlap', () => {
    expect(
      findTrainConflicts(
        [
          [20, null, '08:45'],
          [0, '09:30'],
        ],
        { trainId: '57001' }
      )
    ).toMatchObject([{ encounter: 'overlap', timeMs: parseTimeMs('08:45') }]);
  });
});

describe('train and work site', () => {
  test('the conflict is where the trip enters the site', () => {
    expect(findSiteConflicts('07:00', '09:00')).toMatchObject([
      { kind: 'train_work_site', km: 4, timeMs: parseTimeMs('08:08') },
    ]);
  });

  test('propelled wagons reach a site that the locomotive stops short of', () => {
    const trip = createTrip(
      [
        [0, null, '08:00'],
        [3.8, '08:10'],
      ],
      { lengthM: 300, wagonSide: 'up' }
    );
    expect(findSiteConflicts('07:00', '09:00', { trip })).toMatchObject([
      { km: 3.7 },
    ]);
  });

  test('a site that starts around the train conflicts at its start', () => {
    expect(findSiteConflicts('08:10', '09:00')).toMatchObject([
      { km: 5, timeMs: parseTimeMs('08:10') },
    ]);
  });

  test('a site that starts while the train dwells in it conflicts', () => {
    expect(
      findSiteConflicts('08:25', '09:00', { fromKm: 9, toKm: 10 })
    ).toMatchObject([{ km: 10 }]);
  });

  test.each([
    ['ends as the train enters', '07:00', '08:08', {}],
    ['starts as the train leaves', '08:12', '09:00', {}],
    ['is on the other track', '07:00', '09:00', { track: 'down' }],
    ['is beyond the last stop', '07:00', '09:00', { fromKm: 21, toKm: 22 }],
  ])('a site that %s is not a conflict', (_title, start, end, fields) => {
    expect(findSiteConflicts(start, end, fields)).toEqual([]);
  });
});

describe('the time of a work site', () => {
  const SITE = {
    startAt: '2027-01-08T08:00:00Z',
    endAt: '2027-01-08T10:00:00Z',
    checkedInAt: '2027-01-08T07:30:00Z',
  };

  test('starts at an early check-in', () => {
    expect(toWorkSiteOccupancy(SITE, parseTimeMs('07:40')).startMs).toBe(
      parseTimeMs('07:30')
    );
  });

  test('extends past the present once it has overrun', () => {
    const nowMs = parseTimeMs('10:20');
    expect(toWorkSiteOccupancy(SITE, nowMs).endMs).toBe(
      nowMs + OVERRUN_FORECAST_MS
    );
  });
});

import { MS_PER_MINUTE, type Track } from '@railhead/domain';

import { DEMO_STATIONS } from './demo-line.ts';
import { type DemoUser, TEST_LOGINS } from './test-logins.ts';

const RUN_DURATION_MS = 8 * MS_PER_MINUTE;
/** A leg is one run between adjacent stations, then a one-minute stop. */
const LEG_DURATION_MS = RUN_DURATION_MS + MS_PER_MINUTE;

interface DemoStation {
  readonly name: string;
  readonly km: number;
}

/** A train that shuttles along `stations`. Its position depends only on the time. */
export interface DemoTrain {
  readonly code: string;
  readonly track: Track;
  readonly driver: DemoUser;
  readonly stations: readonly DemoStation[];
  /** Keeps the trains from all stopping at once. */
  readonly offsetMs: number;
}

export const TEST_DRIVER_TRAIN: DemoTrain = {
  code: '57001',
  track: 'up',
  driver: TEST_LOGINS.driver,
  stations: [
    DEMO_STATIONS.eastYard,
    DEMO_STATIONS.millbrook,
    DEMO_STATIONS.stonegate,
  ],
  offsetMs: 0,
};

export const DEMO_TRAINS: readonly DemoTrain[] = [
  TEST_DRIVER_TRAIN,
  {
    code: '57003',
    track: 'down',
    driver: { email: 'driver-57003@railhead.test', name: 'Tomas Novak' },
    stations: [
      DEMO_STATIONS.millbrook,
      DEMO_STATIONS.stonegate,
      DEMO_STATIONS.larchHill,
      DEMO_STATIONS.summit,
    ],
    offsetMs: 3 * MS_PER_MINUTE,
  },
  {
    code: '57005',
    track: 'both',
    driver: { email: 'driver-57005@railhead.test', name: 'Priya Nair' },
    stations: [DEMO_STATIONS.westDepot, DEMO_STATIONS.alderBridge],
    offsetMs: 6 * MS_PER_MINUTE,
  },
];

function getLegIndex(train: DemoTrain, timeMs: number): number {
  return Math.floor((timeMs - train.offsetMs) / LEG_DURATION_MS);
}

interface ScheduledStop {
  readonly station: DemoStation;
  readonly arrivalMs: number;
  readonly departureMs: number;
}

/** The stop at which leg `legIndex` begins. */
function getStop(train: DemoTrain, legIndex: number): ScheduledStop {
  const returnStations = train.stations.slice(1, -1).reverse();
  const cycle = [...train.stations, ...returnStations];
  const station = cycle[legIndex % cycle.length];
  if (!station) throw new RangeError(`legIndex ${legIndex} is negative`);
  const departureMs = train.offsetMs + legIndex * LEG_DURATION_MS;
  const arrivalMs = departureMs - LEG_DURATION_MS + RUN_DURATION_MS;
  return { station, arrivalMs, departureMs };
}

export function getScheduledKm(train: DemoTrain, timeMs: number): number {
  const legIndex = getLegIndex(train, timeMs);
  const from = getStop(train, legIndex);
  const to = getStop(train, legIndex + 1);
  const fraction = Math.min(1, (timeMs - from.departureMs) / RUN_DURATION_MS);
  return from.station.km + fraction * (to.station.km - from.station.km);
}

/** The stops of the one-way trip that `train` is making at `timeMs`. */
export function listTripStops(
  train: DemoTrain,
  timeMs: number
): ScheduledStop[] {
  const legIndex = getLegIndex(train, timeMs);
  const firstLegIndex = legIndex - (legIndex % (train.stations.length - 1));
  return train.stations.map((_station, index) =>
    getStop(train, firstLegIndex + index)
  );
}

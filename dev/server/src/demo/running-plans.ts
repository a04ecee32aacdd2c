import type { Train } from '@railhead/contracts';
import {
  createDemoReading,
  DEMO_STATIONS,
} from '@railhead/dev-support/demo-line';
import {
  listTripStops,
  TEST_DRIVER_TRAIN,
} from '@railhead/dev-support/demo-trains';
import {
  addLocalDays,
  containsChainage,
  createStopTimes,
  getDayWindow,
  getLocalDate,
  MS_PER_HOUR,
  MS_PER_SECOND,
  resolveLocalTimeMs,
  type TrajectoryPoint,
} from '@railhead/domain';
import { chunk, range, windowed } from 'es-toolkit';

import {
  type DemoContext,
  getSeededTrain,
  type SeededTrain,
} from './demo-context.ts';

/** 57005 has no running plan, as a shunter would not. */
const PLANNED_TRAIN_CODES = ['57001', '57003'];
const HISTORY_DURATION_MS = MS_PER_HOUR;
const PLANNING_HORIZON_MS = 5 * MS_PER_HOUR;
const FIX_INTERVAL_MS = 10 * MS_PER_SECOND;
const FIX_BATCH_SIZE = 1000;

const { eastYard, millbrook, summit } = DEMO_STATIONS;

type ScheduledStop = ReturnType<typeof listTripStops>[number];

function createTrip(
  { line, dispatcher }: DemoContext,
  train: Train,
  stops: readonly ScheduledStop[]
): Promise<unknown> {
  const departureMs = Math.min(...stops.map((stop) => stop.departureMs));
  const date = getLocalDate(departureMs, line.timeZone);
  const { startMs } = getDayWindow(date, line.timeZone);
  return dispatcher.postJson('/running-plans', {
    trainId: train.id,
    date,
    stops: stops.map((stop, index) => ({
      stationId: line.stations.find(({ km }) => km === stop.station.km)?.id,
      ...createStopTimes(
        index === 0 ? null : stop.arrivalMs - startMs,
        index === stops.length - 1 ? null : stop.departureMs - startMs
      ),
    })),
  });
}

/** Uploads the past fixes of a movement through `waypoints`; a tunnel has none. */
async function uploadRun(
  { line, nowMs }: DemoContext,
  { train, driver }: SeededTrain,
  waypoints: readonly TrajectoryPoint[]
): Promise<void> {
  const readings = windowed(waypoints, 2)
    .flatMap(([start, end]) => {
      if (!start || !end) return [];
      const kmPerMs = (end.km - start.km) / (end.timeMs - start.timeMs);
      return range(
        start.timeMs,
        Math.min(end.timeMs, nowMs),
        FIX_INTERVAL_MS
      ).map((timeMs) => ({
        timeMs,
        km: start.km + (timeMs - start.timeMs) * kmPerMs,
      }));
    })
    .filter(
      ({ km }) => !line.tunnels.some((tunnel) => containsChainage(tunnel, km))
    )
    .map(({ km, timeMs }) => createDemoReading(km, timeMs));
  for (const fixes of chunk(readings, FIX_BATCH_SIZE)) {
    await driver.postJson('/fixes', { trainId: train.id, fixes });
  }
}

/** Yesterday's trip is held before Millbrook and arrives there 8 minutes late. */
async function seedLateRun(context: DemoContext): Promise<void> {
  const { timeZone } = context.line;
  const yesterday = addLocalDays(getLocalDate(context.nowMs, timeZone), -1);
  const getTimeMs = (time: string): number =>
    resolveLocalTimeMs(yesterday, time, timeZone);
  const createStop = (
    station: ScheduledStop['station'],
    arr: string,
    dep = arr
  ): ScheduledStop => ({
    station,
    arrivalMs: getTimeMs(arr),
    departureMs: getTimeMs(dep),
  });
  const chainagesByTime = {
    '07:55': eastYard.km,
    '08:05': eastYard.km,
    '08:09': 10.6,
    '08:16': 10.6,
    '08:22:10': millbrook.km,
    '08:27': millbrook.km,
    '08:52:10': summit.km,
    '09:00': summit.km,
  };

  const seededTrain = getSeededTrain(context, TEST_DRIVER_TRAIN.code);
  await createTrip(context, seededTrain.train, [
    createStop(eastYard, '08:04'),
    createStop(millbrook, '08:14', '08:26'),
    createStop(summit, '08:50'),
  ]);
  await uploadRun(
    context,
    seededTrain,
    Object.entries(chainagesByTime).map(([time, km]) => ({
      timeMs: getTimeMs(time),
      km,
    }))
  );
}

/** Plans the trips that the simulator runs, and uploads their past fixes. */
async function seedShuttle(
  context: DemoContext,
  seededTrain: SeededTrain
): Promise<void> {
  const waypoints: TrajectoryPoint[] = [];
  let timeMs = context.nowMs - HISTORY_DURATION_MS;
  while (timeMs < context.nowMs + PLANNING_HORIZON_MS) {
    const stops = listTripStops(seededTrain.schedule, timeMs);
    await createTrip(context, seededTrain.train, stops);
    for (const { station, arrivalMs, departureMs } of stops) {
      waypoints.push(
        { km: station.km, timeMs: arrivalMs },
        { km: station.km, timeMs: departureMs }
      );
      timeMs = departureMs;
    }
  }
  await uploadRun(context, seededTrain, waypoints);
}

/** An extra train that runs one section of 57001 in the opposite direction, at the same time. */
async function seedConflict(context: DemoContext): Promise<void> {
  const [from, to] = listTripStops(
    TEST_DRIVER_TRAIN,
    context.nowMs + MS_PER_HOUR / 2
  );
  if (!from || !to) return;
  const train = await context.admin.postJson<Train>('/trains', {
    lineId: context.line.id,
    code: '57012',
    track: TEST_DRIVER_TRAIN.track,
  });
  await createTrip(context, train, [
    { ...from, station: to.station },
    { ...to, station: from.station },
  ]);
}

export async function seedRunningPlans(context: DemoContext): Promise<void> {
  await seedLateRun(context);
  for (const code of PLANNED_TRAIN_CODES) {
    await seedShuttle(context, getSeededTrain(context, code));
  }
  await seedConflict(context);
}

import { type Direction, offsetChainage } from '../common/index.ts';
import {
  interpolateTimeMs,
  type TrajectoryPoint,
} from '../running-plans/index.ts';

/** A train is at a station within this distance of it, inclusive. */
export const STATION_RADIUS_M = 100;
/** A visit ends only past this distance, so noise at the radius is one visit. */
const STATION_EXIT_RADIUS_M = 130;

export interface StationVisit {
  /** Time of the first fix within the radius. */
  readonly enterMs: number;
  /** Time of the last fix within the radius. */
  exitMs: number;
  /** Null when no fix precedes the visit. */
  readonly enterDirection: Direction | null;
  /** Null until the train has left. */
  exitDirection: Direction | null;
  /** No fix lies within the radius, so both times are interpolated. */
  readonly estimated: boolean;
}

/** Exact for a `km` that is rounded to the millimetre, as that of a stored fix is. */
function createRadiusTest(
  stationKm: number,
  radiusM: number
): (km: number) => boolean {
  const fromKm = offsetChainage(stationKm, -radiusM);
  const toKm = offsetChainage(stationKm, radiusM);
  return (km) => fromKm <= km && km <= toKm;
}

/** Each stay at or passage through `stationKm`. `fixes` are in time order. */
export function findStationVisits(
  fixes: readonly TrajectoryPoint[],
  stationKm: number
): StationVisit[] {
  const isAtStation = createRadiusTest(stationKm, STATION_RADIUS_M);
  const isNearStation = createRadiusTest(stationKm, STATION_EXIT_RADIUS_M);
  const visits: StationVisit[] = [];
  let openVisit: StationVisit | null = null;
  let previous: TrajectoryPoint | null = null;

  for (const fix of fixes) {
    const side = fix.km > stationKm ? 'up' : 'down';
    const approach: Direction | null =
      previous && (previous.km < stationKm ? 'up' : 'down');

    if (isAtStation(fix.km)) {
      if (!openVisit) {
        openVisit = {
          enterMs: fix.timeMs,
          exitMs: fix.timeMs,
          enterDirection: approach,
          exitDirection: null,
          estimated: false,
        };
        visits.push(openVisit);
      }
      openVisit.exitMs = fix.timeMs;
    } else if (openVisit) {
      if (!isNearStation(fix.km)) {
        openVisit.exitDirection = side;
        openVisit = null;
      }
    } else if (previous && approach === side) {
      const timeMs = interpolateTimeMs(
        { start: previous, end: fix },
        stationKm
      );
      visits.push({
        enterMs: timeMs,
        exitMs: timeMs,
        enterDirection: side,
        exitDirection: side,
        estimated: true,
      });
    }
    previous = fix;
  }
  return visits;
}

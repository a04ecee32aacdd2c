import { extendByWagons } from '../alarms/index.ts';
import {
  createRange,
  getLocalDate,
  intersectsRange,
  intersectsTrack,
  type Occupancy,
} from '../common/index.ts';
import { getDayWindow, type TimeWindow } from './time-window.ts';
import type { Trip } from './trip.ts';

export interface TimedOccupancy extends Occupancy, TimeWindow {
  readonly id: string;
}

interface ActiveZone extends Occupancy {
  readonly id: string;
  readonly createdAt: string;
}

/**
 * An active zone has no known end. It applies from the start of the day on
 * which it was created, because an earlier trip of that day may be running late.
 */
export function toZoneOccupancies(
  zones: readonly ActiveZone[],
  timeZone: string
): TimedOccupancy[] {
  return zones.map(({ id, fromKm, toKm, track, createdAt }) => {
    const { startMs } = getDayWindow(
      getLocalDate(createdAt, timeZone),
      timeZone
    );
    return { id, fromKm, toKm, track, startMs, endMs: Infinity };
  });
}

/** The indexes into `trip.sections` of those that cross a zone on its track. */
export function findBlockedSectionIndexes(
  trip: Trip,
  zones: readonly TimedOccupancy[]
): number[] {
  const applicableZones = zones.filter(
    (zone) =>
      intersectsTrack(zone.track, trip.plan.track) &&
      zone.startMs <= trip.destination.arrMs
  );
  return trip.sections.flatMap(({ start, end }, index) => {
    const range = extendByWagons(createRange(start.km, end.km), trip.plan);
    return applicableZones.some((zone) => intersectsRange(zone, range))
      ? [index]
      : [];
  });
}

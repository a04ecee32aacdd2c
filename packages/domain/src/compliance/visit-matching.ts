import { MS_PER_HOUR, MS_PER_MINUTE } from '../common/index.ts';
import type { TimeWindow, Trip, TripStop } from '../running-plans/index.ts';
import type { StationVisit } from './station-visits.ts';

/** A movement further than this from the planned time is not part of the trip. */
export const MAX_EARLY_RUNNING_MS = 3 * MS_PER_HOUR;
export const MAX_LATE_RUNNING_MS = 12 * MS_PER_HOUR;
/** A trip takes over a station from the one before it this long before it is due. */
const TAKEOVER_LEAD_MS = 15 * MS_PER_MINUTE;

interface MatchContext {
  /** Every trip of the train around the date, in order of departure. */
  readonly trips: readonly Trip[];
  readonly getVisits: (stationKm: number) => readonly StationVisit[];
}

interface StopTraffic extends Pick<MatchContext, 'trips'> {
  /** The actual times at the stop, in the direction of the examined trip. */
  readonly visitTimesMs: readonly number[];
}

/** The half-open interval that holds every fix that can count for `trip`. */
export function getFixWindow(trip: Trip): TimeWindow {
  return {
    startMs: trip.origin.arrMs - MAX_EARLY_RUNNING_MS,
    endMs: trip.destination.depMs + MAX_LATE_RUNNING_MS,
  };
}

/** A trip that has had its own visit cannot be running late, so it yields at halfway. */
function getTakeoverMs(
  earlierMs: number,
  laterMs: number,
  visitTimesMs: readonly number[]
): number {
  const halfIntervalMs = (laterMs - earlierMs) / 2;
  const hasEarlierTripRun = visitTimesMs.some(
    (timeMs) => Math.abs(timeMs - earlierMs) < halfIntervalMs
  );
  const leadMs = hasEarlierTripRun
    ? halfIntervalMs
    : Math.min(TAKEOVER_LEAD_MS, halfIntervalMs);
  return laterMs - leadMs;
}

/** The interval in which a visit belongs to `trip` and not to another in its direction. */
function getStopWindow(
  trip: Trip,
  stop: TripStop,
  { trips, visitTimesMs }: StopTraffic
): TimeWindow {
  const isOrigin = stop === trip.origin;
  const plannedMs = isOrigin ? stop.depMs : stop.arrMs;
  const otherTimesMs = trips
    .filter((other) => other.direction === trip.direction)
    .flatMap((other) => other.sections)
    .map((section) => (isOrigin ? section.start : section.end))
    .filter(({ km }) => km === stop.km)
    .map(({ timeMs }) => timeMs);
  return {
    startMs: Math.max(
      plannedMs - MAX_EARLY_RUNNING_MS,
      ...otherTimesMs
        .filter((timeMs) => timeMs < plannedMs)
        .map((timeMs) =>
          Math.min(
            getTakeoverMs(timeMs, plannedMs, visitTimesMs),
            timeMs + MAX_LATE_RUNNING_MS
          )
        )
    ),
    endMs: Math.min(
      plannedMs + MAX_LATE_RUNNING_MS,
      ...otherTimesMs
        .filter((timeMs) => timeMs > plannedMs)
        .map((timeMs) => getTakeoverMs(plannedMs, timeMs, visitTimesMs))
    ),
  };
}

/** A train waits at its first stop, so there the end of the visit counts. */
export function isTimedOnDeparture(trip: Trip, stop: TripStop): boolean {
  return stop === trip.origin && stop.dep !== null;
}

/** The visits to `stop` in the direction and the time window of `trip`. */
function listCandidateVisits(
  trip: Trip,
  stop: TripStop,
  { trips, getVisits }: MatchContext
): StationVisit[] {
  const usesExit = isTimedOnDeparture(trip, stop);
  const getTimeMs = (visit: StationVisit): number =>
    usesExit ? visit.exitMs : visit.enterMs;
  const visits = getVisits(stop.km).filter((visit) => {
    if (usesExit) return visit.exitDirection === trip.direction;
    const enterDirection =
      visit.enterDirection ?? visit.exitDirection ?? trip.direction;
    return stop === trip.origin || enterDirection === trip.direction;
  });

  const { startMs, endMs } = getStopWindow(trip, stop, {
    trips,
    visitTimesMs: visits.map(getTimeMs),
  });
  return visits.filter(
    (visit) => startMs <= getTimeMs(visit) && getTimeMs(visit) < endMs
  );
}

/** Ignores each movement from which the train was back before it was due to leave. */
function listOriginVisits(trip: Trip, context: MatchContext): StationVisit[] {
  const { origin } = trip;
  const lastReturn = context
    .getVisits(origin.km)
    .findLast((visit) => visit.enterMs <= origin.depMs);
  return listCandidateVisits(trip, origin, context).filter(
    (visit) => !lastReturn || visit.enterMs >= lastReturn.enterMs
  );
}

/** The visit that fulfils each of `trip.stops`, or undefined where none does. */
export function matchVisits(
  trip: Trip,
  context: MatchContext
): (StationVisit | undefined)[] {
  const originVisits = listOriginVisits(trip, context);
  let cursorMs = Math.min(
    originVisits[0]?.enterMs ?? Infinity,
    trip.origin.depMs
  );
  const arrivals = trip.stops.slice(1).map((stop) => {
    const arrival = listCandidateVisits(trip, stop, context).find(
      (visit) => visit.enterMs >= cursorMs
    );
    cursorMs = arrival?.enterMs ?? cursorMs;
    return arrival;
  });

  // Shunting precedes the departure, which is the last one before an arrival.
  const firstArrivalMs = arrivals.find(Boolean)?.enterMs ?? Infinity;
  const departure = originVisits.findLast(
    (visit) => visit.enterMs <= firstArrivalMs
  );
  return [departure, ...arrivals];
}

import { memoize, sortBy } from 'es-toolkit';

import {
  addLocalDays,
  type Direction,
  getLocalDayRange,
  MS_PER_DAY,
  resolveLocalTimeMs,
  type Track,
} from '../common/index.ts';
import {
  type ClockTime,
  getStopTime,
  type LocatedStop,
  toClockMs,
} from './stop-time.ts';
import { getTripDirection } from './stop-validation.ts';

export interface TrajectoryPoint {
  readonly timeMs: number;
  readonly km: number;
}

export interface TripPlan {
  readonly id: string;
  readonly trainId: string;
  readonly track: Track;
  readonly lengthM: number;
  readonly wagonSide: Direction;
  readonly date: string;
  readonly stops: readonly LocatedStop[];
}

/** A stop that has only one time uses it for both `arrMs` and `depMs`. */
export interface TripStop extends LocatedStop {
  readonly arrMs: number;
  readonly depMs: number;
}

/** The movement from one stop to the next, at constant speed. */
export interface TripSection {
  readonly start: TrajectoryPoint;
  readonly end: TrajectoryPoint;
}

/** A running plan with its local times resolved to epoch milliseconds. */
export interface Trip<Plan extends TripPlan = TripPlan> {
  readonly plan: Plan;
  readonly direction: Direction;
  readonly origin: TripStop;
  readonly destination: TripStop;
  readonly stops: readonly TripStop[];
  /** `sections[index]` starts at `stops[index]`. */
  readonly sections: readonly TripSection[];
}

type TimeResolver = (date: string, clockTime: ClockTime) => number;

/** A time zone lookup is slow, so a day without a clock change needs only one. */
function createTimeResolver(timeZone: string): TimeResolver {
  const getDay = memoize((date: string) => {
    const { startAt, endAt } = getLocalDayRange(date, timeZone);
    const startMs = Date.parse(startAt);
    return {
      startMs,
      hasClockChange: Date.parse(endAt) - startMs !== MS_PER_DAY,
      nextDate: addLocalDays(date, 1),
    };
  });
  return function resolveTimeMs(date, { time, dayOffset }): number {
    const day = getDay(date);
    if (dayOffset > 0) {
      return resolveTimeMs(day.nextDate, { time, dayOffset: dayOffset - 1 });
    }
    return day.hasClockChange
      ? resolveLocalTimeMs(date, time, timeZone)
      : day.startMs + toClockMs({ time, dayOffset });
  };
}

function resolveTrip<Plan extends TripPlan>(
  plan: Plan,
  resolveTimeMs: TimeResolver
): Trip<Plan> {
  const stops: TripStop[] = [];
  const sections: TripSection[] = [];
  for (const stop of plan.stops) {
    const arr = getStopTime(stop, 'arr') ?? getStopTime(stop, 'dep');
    if (!arr) throw new RangeError(`plan ${plan.id} has a stop without a time`);
    const dep = getStopTime(stop, 'dep') ?? arr;
    const previous = stops.at(-1);
    // A time in the hour that a clock change skips resolves past the next one.
    const arrMs = Math.max(
      resolveTimeMs(plan.date, arr),
      previous?.depMs ?? -Infinity
    );
    const depMs = Math.max(resolveTimeMs(plan.date, dep), arrMs);
    stops.push({ ...stop, arrMs, depMs });
    if (previous) {
      sections.push({
        start: { timeMs: previous.depMs, km: previous.km },
        end: { timeMs: arrMs, km: stop.km },
      });
    }
  }

  const [origin] = stops;
  const destination = stops.at(-1);
  if (!origin || !destination)
    throw new RangeError(`plan ${plan.id} has no stops`);
  const direction = getTripDirection(stops);
  return { plan, direction, origin, destination, stops, sections };
}

/** Returns a function that resolves a valid plan in `timeZone`. */
export function createTripResolver(
  timeZone: string
): <Plan extends TripPlan>(plan: Plan) => Trip<Plan> {
  const resolveTimeMs = createTimeResolver(timeZone);
  return (plan) => resolveTrip(plan, resolveTimeMs);
}

/** Resolves valid `plans` in `timeZone`, in order of departure. */
export function resolveTrips<Plan extends TripPlan>(
  plans: readonly Plan[],
  timeZone: string
): Trip<Plan>[] {
  const trips = plans.map(createTripResolver(timeZone));
  return sortBy(trips, [(trip) => trip.origin.depMs]);
}

export function getPlannedTrajectory(trip: Trip): TrajectoryPoint[] {
  return trip.stops.flatMap(({ km, arrMs, depMs }) => [
    { timeMs: arrMs, km },
    { timeMs: depMs, km },
  ]);
}

/** The time at which a movement at constant speed passes `km`. */
export function interpolateTimeMs(
  { start, end }: TripSection,
  km: number
): number {
  if (start.km === end.km) return start.timeMs;
  const fraction = (km - start.km) / (end.km - start.km);
  return start.timeMs + Math.round(fraction * (end.timeMs - start.timeMs));
}

/** The planned chainage at `timeMs`; an end of the trip outside its time. */
export function getPlannedKm(trip: Trip, timeMs: number): number {
  const section = trip.sections.find(({ end }) => timeMs < end.timeMs);
  if (!section) return trip.destination.km;
  const { start, end } = section;
  if (timeMs <= start.timeMs) return start.km;
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return start.km + fraction * (end.km - start.km);
}

import type { SessionEvents } from '../accounts/index.ts';
import type { AlarmChanges } from '../alarms/index.ts';
import type { PlanChanges } from '../construction-plans/index.ts';
import type { HazardChanges } from '../hazards/index.ts';
import type { OrderChanges, OrderClientEvents } from '../orders/index.ts';
import type { RunningPlanChanges } from '../running-plans/index.ts';
import type {
  TrackingClientEvents,
  TrackingEvents,
} from '../tracking/index.ts';
import type { TrainChanges } from '../trains/index.ts';
import type { WorkSiteChanges } from '../work-sites/index.ts';
import type { ZoneChanges, ZoneClientEvents } from '../zones/index.ts';

export const HEARTBEAT_INTERVAL_MS = 10_000;

/** Payloads of the events that a write publishes, before `revision` is added. */
export interface LineChanges
  extends
    AlarmChanges,
    HazardChanges,
    OrderChanges,
    PlanChanges,
    RunningPlanChanges,
    TrainChanges,
    WorkSiteChanges,
    ZoneChanges {
  /** A change without an event of its own: clients reload the snapshot. */
  'line:changed': object;
}

interface Revisioned {
  readonly revision: number;
}

type LineChangeEvents = {
  [Name in keyof LineChanges]: LineChanges[Name] & Revisioned;
};

/** The payload of each server event, by event name. */
export interface ServerEvents
  extends LineChangeEvents, SessionEvents, TrackingEvents {
  heartbeat: Revisioned & { readonly serverTime: string };
}

export type ServerToClientEvents = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};

export type ClientToServerEvents = OrderClientEvents &
  TrackingClientEvents &
  ZoneClientEvents;

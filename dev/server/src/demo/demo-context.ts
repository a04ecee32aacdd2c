import type { Line, Train } from '@railhead/contracts';
import type { ApiSession } from '@railhead/dev-support/api-session';
import type { DemoTrain } from '@railhead/dev-support/demo-trains';

export interface SeededTrain {
  readonly train: Train;
  readonly driver: ApiSession;
  readonly schedule: DemoTrain;
}

/** The records and sessions that each feature's demo data builds on. */
export interface DemoContext {
  readonly nowMs: number;
  readonly line: Line;
  readonly admin: ApiSession;
  readonly dispatcher: ApiSession;
  readonly inspector: ApiSession;
  /** The test login of the track-laying unit. */
  readonly trackCrew: ApiSession;
  /** A member of a second unit. */
  readonly signalCrew: ApiSession;
  /** In the order of `DEMO_TRAINS`. */
  readonly trains: readonly SeededTrain[];
}

export function getSeededTrain(
  context: DemoContext,
  code: string
): SeededTrain {
  const seededTrain = context.trains.find(({ train }) => train.code === code);
  if (!seededTrain) throw new Error(`No demo train has code ${code}`);
  return seededTrain;
}

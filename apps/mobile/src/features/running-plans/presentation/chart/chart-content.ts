import type { Line, PlanOccupancy, TrainTrajectory } from '@railhead/contracts';
import type { TimedOccupancy, TrajectoryPoint } from '@railhead/domain';
import type { Href } from 'expo-router';

import type { PlannedTrip } from '../running-plan-queries';

/** What a tap on a point of the chart tells the user. */
export interface ChartReadout extends TrajectoryPoint {
  readonly description?: string;
  readonly href?: Href;
}

/** A conflict or a deviation. */
export interface ChartMarker extends ChartReadout {
  readonly tone: 'warning' | 'danger';
  readonly label?: string;
}

/** Everything that a space-time chart draws, on a screen or on paper. */
export interface ChartContent {
  readonly line: Line;
  readonly date: string;
  readonly nowMs: number;
  readonly trips: readonly PlannedTrip[];
  readonly trajectories: readonly TrainTrajectory[];
  readonly planOccupancies: readonly PlanOccupancy[];
  readonly zones: readonly TimedOccupancy[];
  /** False on the chart of a single train. */
  readonly showsTrainCodes: boolean;
  readonly markers: readonly ChartMarker[];
}

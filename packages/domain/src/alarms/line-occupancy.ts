import type { ChainageRange, Occupancy } from '../common/index.ts';
import type { TrainPosition } from '../tracking/index.ts';
import {
  isWorkSiteActive,
  isWorkSiteOverrun,
  type WorkSiteTimes,
} from '../work-sites/index.ts';
import {
  type OccupancyContext,
  resolveTrainOccupancy,
  type TrainFormation,
  type TrainOccupancy,
} from './train-occupancy.ts';

export interface ZoneOccupancy extends Occupancy {
  readonly id: string;
}

export interface WorkSiteOccupancy extends Occupancy, WorkSiteTimes {
  readonly id: string;
  readonly authorisedTrainIds: readonly string[];
}

/** A zone or an active work site. The entry and banner rules treat both alike. */
export interface ProtectedArea extends Occupancy {
  readonly kind: 'zone' | 'work_site';
  readonly id: string;
  readonly authorisedTrainIds: readonly string[];
  readonly isOverrun: boolean;
}

/** The stored records of a line that the live rules read. */
export interface LineRecords {
  readonly tunnels: readonly ChainageRange[];
  readonly trains: readonly TrainFormation[];
  readonly positions: readonly TrainPosition[];
  /** Active zones. */
  readonly zones: readonly ZoneOccupancy[];
  readonly workSites: readonly WorkSiteOccupancy[];
}

/** Everything that occupies a line at `nowMs`. */
export interface LineOccupancy extends OccupancyContext {
  readonly trains: readonly TrainOccupancy[];
  readonly areas: readonly ProtectedArea[];
}

export function createZoneArea(zone: ZoneOccupancy): ProtectedArea {
  const { id, fromKm, toKm, track } = zone;
  return {
    kind: 'zone',
    id,
    fromKm,
    toKm,
    track,
    authorisedTrainIds: [],
    isOverrun: false,
  };
}

export function createWorkSiteArea(
  workSite: WorkSiteOccupancy,
  nowMs: number
): ProtectedArea {
  const { id, fromKm, toKm, track, authorisedTrainIds } = workSite;
  return {
    kind: 'work_site',
    id,
    fromKm,
    toKm,
    track,
    authorisedTrainIds,
    isOverrun: isWorkSiteOverrun(workSite, nowMs),
  };
}

export function resolveLineOccupancy(
  { tunnels, trains, positions, zones, workSites }: LineRecords,
  nowMs: number
): LineOccupancy {
  const context = { tunnels, nowMs };
  const positionsByTrainId = new Map(
    positions.map((position) => [position.trainId, position])
  );
  return {
    ...context,
    trains: trains.flatMap((train) => {
      const position = positionsByTrainId.get(train.id);
      return position ? resolveTrainOccupancy(train, position, context) : [];
    }),
    areas: [
      ...zones.map(createZoneArea),
      ...workSites
        .filter((workSite) => isWorkSiteActive(workSite, nowMs))
        .map((workSite) => createWorkSiteArea(workSite, nowMs)),
    ],
  };
}

import type { Track } from '@railhead/domain';
import { range } from 'es-toolkit/math';

export const TRACK_SPACING_PX = 20;

/** A band across the chainage axis. */
export interface Lane {
  readonly offsetPx: number;
  readonly sizePx: number;
}

/** Where each kind of element is drawn across the chainage axis. */
export interface DiagramLanes {
  readonly isVertical: boolean;
  /** Midway between the two tracks. */
  readonly centerPx: number;
  readonly ticks: Lane;
  readonly names: Lane;
  readonly grid?: Lane;
  readonly gradients?: Lane;
}

export interface LiveDiagramLanes extends DiagramLanes {
  /** Nearest to the tracks first. */
  readonly callouts: readonly Lane[];
}

function createLane(fromPx: number, toPx: number): Lane {
  return { offsetPx: fromPx, sizePx: toPx - fromPx };
}

export function centerLane(centerPx: number, sizePx: number): Lane {
  return { offsetPx: centerPx - sizePx / 2, sizePx };
}

export function getTrackCenterPx(
  { centerPx }: DiagramLanes,
  track: Track
): number {
  return (
    centerPx +
    { up: -TRACK_SPACING_PX / 2, down: TRACK_SPACING_PX / 2, both: 0 }[track]
  );
}

export function createVerticalLanes(widthPx: number): LiveDiagramLanes {
  const centerPx = Math.round(widthPx * 0.43);
  return {
    isVertical: true,
    centerPx,
    ticks: createLane(8, 48),
    grid: createLane(48, widthPx - 38),
    names: createLane(48, centerPx - 30),
    callouts: [createLane(centerPx + 32, widthPx - 38)],
    gradients: createLane(widthPx - 34, widthPx - 4),
  };
}

export function createHorizontalLanes(heightPx: number): LiveDiagramLanes {
  const centerPx = Math.round(Math.min(heightPx * 0.62, heightPx - 120));
  const nearestCalloutPx = centerPx - 90;
  return {
    isVertical: false,
    centerPx,
    grid: createLane(0, heightPx - 54),
    callouts: range(
      nearestCalloutPx,
      Math.min(nearestCalloutPx - 1, 56),
      -54
    ).map((offsetPx) => ({
      offsetPx,
      sizePx: 48,
    })),
    names: createLane(centerPx + 30, centerPx + 64),
    ticks: createLane(heightPx - 52, heightPx - 34),
    gradients: createLane(heightPx - 30, heightPx - 8),
  };
}

export const STRIP_HEIGHT_PX = 124;

export const STRIP_LANES: DiagramLanes = {
  isVertical: false,
  centerPx: 66,
  names: createLane(4, 38),
  ticks: createLane(98, 116),
};

import type { WorkSite } from '@railhead/contracts';
import { type ChainageRange, createRange } from '@railhead/domain';
import { partition } from 'es-toolkit/array';

import { arrangeLabels, type AxisLabel } from '@/core/chart/arrange-labels';
import { toPixel } from '@/core/chart/axis-window';
import { createRequiredContext } from '@/core/dependencies/create-required-context';
import type { LiveLine } from '@/core/live-line/line-replica';

import {
  type DiagramScale,
  getLabelKm,
  isRangeRendered,
} from '../canvas/diagram-scale';
import type { Lane, LiveDiagramLanes } from '../canvas/lanes';

const VERTICAL_SIZE_PX = 48;
const HORIZONTAL_SIZE_PX = 164;
/** Candidate shifts in callout sizes. Fixed steps keep a callout still while its neighbour moves. */
const SHIFT_STEPS = [0, 0.5, -0.5, 1, -1, 1.5, -1.5, 2, -2];

type LiveDiagramScale = DiagramScale & { readonly lanes: LiveDiagramLanes };

export interface CalloutSlot {
  readonly lane: Lane;
  readonly shiftPx: number;
}

/** Yields the slot of each callout that has room, by record id. */
type CalloutLayout = (liveLine: LiveLine) => ReadonlyMap<string, CalloutSlot>;

export const [CalloutLayoutContext, useCalloutLayout] =
  createRequiredContext<CalloutLayout>('CalloutLayoutContext');

export function getCalloutSizePx({ lanes }: DiagramScale): number {
  return lanes.isVertical ? VERTICAL_SIZE_PX : HORIZONTAL_SIZE_PX;
}

/** In a column, callouts make room by shifting. In rows, they move up to the next row. */
function assignSlots(
  labels: readonly AxisLabel[],
  { lanes }: LiveDiagramScale
): ReadonlyMap<string, CalloutSlot> {
  const shiftsPx = lanes.isVertical
    ? SHIFT_STEPS.map((step) => step * VERTICAL_SIZE_PX)
    : [0];
  const slots = new Map<string, CalloutSlot>();
  for (const lane of lanes.callouts) {
    const remainingLabels = labels.filter(({ id }) => !slots.has(id));
    for (const [id, shiftPx] of arrangeLabels(remainingLabels, shiftsPx))
      slots.set(id, { lane, shiftPx });
  }
  return slots;
}

/** The layout is computed once for each `LiveLine`, however many callouts read it. */
export function createCalloutLayout(
  scale: LiveDiagramScale,
  workSites: readonly WorkSite[],
  selectedTrainId: string | undefined
): CalloutLayout {
  const layouts = new WeakMap<LiveLine, ReadonlyMap<string, CalloutSlot>>();
  const sizePx = getCalloutSizePx(scale);

  function arrangeCallouts({
    trains,
    positions,
    zones,
  }: LiveLine): ReadonlyMap<string, CalloutSlot> {
    const trainRanges = trains.flatMap(({ id }) =>
      positions[id] ? [{ id, ...createRange(positions[id].km) }] : []
    );
    const [selectedTrains, otherTrains] = partition(
      trainRanges,
      ({ id }) => id === selectedTrainId
    );
    const ranges: (ChainageRange & { id: string })[] = [
      ...selectedTrains,
      ...zones,
      ...workSites,
      ...otherTrains,
    ];
    const labels = ranges
      .filter((range) => isRangeRendered(scale, range))
      .map((range) => ({
        id: range.id,
        sizePx,
        centerPx: toPixel(getLabelKm(scale, range), scale.window, scale.pixels),
      }));
    return assignSlots(labels, scale);
  }

  return (liveLine) => {
    const layout = layouts.get(liveLine) ?? arrangeCallouts(liveLine);
    layouts.set(liveLine, layout);
    return layout;
  };
}

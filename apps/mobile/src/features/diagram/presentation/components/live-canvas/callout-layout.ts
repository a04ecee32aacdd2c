import type { WorkSite } from '@railhead/contracts';
import { type ChainageRange, createRange } from '@railhead/domain';
import { partition } from 'es-toolkit/array';

import {
  arrangeLabels,
  type AxisLabel,
  spreadLabels,
} from '@/core/chart/arrange-labels';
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
/** The margin between two cards. A train that moves less than this renders no other callout. */
const POSITION_STEP_PX = 4;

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

/** Spreads the callouts that are in the window over its height. */
function spreadColumn(
  labels: readonly AxisLabel[],
  { pixels: { startPx: maxPx, endPx: minPx } }: DiagramScale
): AxisLabel[] {
  const sizePx = VERTICAL_SIZE_PX;
  const [innerLabels, outerLabels] = partition(
    labels,
    ({ centerPx }) => centerPx > minPx - sizePx && centerPx < maxPx + sizePx
  );
  return [
    ...spreadLabels(innerLabels, { sizePx, minPx, maxPx }),
    ...outerLabels,
  ];
}

/** In a column, callouts make room by shifting. In rows, they move up to the next row. */
function assignSlots(
  anchoredLabels: readonly AxisLabel[],
  scale: LiveDiagramScale
): ReadonlyMap<string, CalloutSlot> {
  const labels = scale.lanes.isVertical
    ? spreadColumn(anchoredLabels, scale)
    : anchoredLabels;
  const slots = new Map<string, CalloutSlot>();
  for (const lane of scale.lanes.callouts) {
    const shownIds = arrangeLabels(labels.filter(({ id }) => !slots.has(id)));
    for (const { id, shiftPx = 0 } of labels) {
      if (shownIds.has(id)) slots.set(id, { lane, shiftPx });
    }
  }
  return slots;
}

function getCenterPx(scale: DiagramScale, range: ChainageRange): number {
  const centerPx = toPixel(
    getLabelKm(scale, range),
    scale.window,
    scale.pixels
  );
  return Math.round(centerPx / POSITION_STEP_PX) * POSITION_STEP_PX;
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
        centerPx: getCenterPx(scale, range),
      }));
    return assignSlots(labels, scale);
  }

  return (liveLine) => {
    const layout = layouts.get(liveLine) ?? arrangeCallouts(liveLine);
    layouts.set(liveLine, layout);
    return layout;
  };
}

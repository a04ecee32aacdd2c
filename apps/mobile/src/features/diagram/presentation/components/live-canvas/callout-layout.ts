import type { WorkSite } from '@railhead/contracts';
import { type ChainageRange, createRange } from '@railhead/domain';
import { partition } from 'es-toolkit/array';

import { arrangeLabels } from '@/core/chart/arrange-labels';
import { toPixel } from '@/core/chart/axis-window';
import { createRequiredContext } from '@/core/dependencies/create-required-context';
import type { LiveLine } from '@/core/live-line/line-replica';

import {
  type DiagramScale,
  getLabelKm,
  isRangeRendered,
} from '../canvas/diagram-scale';

const VERTICAL_SIZE_PX = 48;
const HORIZONTAL_SIZE_PX = 164;
/** Candidate shifts in callout sizes. Fixed steps keep a callout still while its neighbour moves. */
const SHIFT_STEPS = [0, 0.5, -0.5, 1, -1, 1.5, -1.5, 2, -2];

/** Yields the shift in pixels of each callout that has room, by record id. */
type CalloutLayout = (liveLine: LiveLine) => ReadonlyMap<string, number>;

export const [CalloutLayoutContext, useCalloutLayout] =
  createRequiredContext<CalloutLayout>('CalloutLayoutContext');

export function getCalloutSizePx({ lanes }: DiagramScale): number {
  return lanes.isVertical ? VERTICAL_SIZE_PX : HORIZONTAL_SIZE_PX;
}

/** The layout is computed once for each `LiveLine`, however many callouts read it. */
export function createCalloutLayout(
  scale: DiagramScale,
  workSites: readonly WorkSite[],
  selectedTrainId: string | undefined
): CalloutLayout {
  const layouts = new WeakMap<LiveLine, ReadonlyMap<string, number>>();
  const sizePx = getCalloutSizePx(scale);

  function arrangeCallouts({
    trains,
    positions,
    zones,
  }: LiveLine): ReadonlyMap<string, number> {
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
    return arrangeLabels(
      labels,
      SHIFT_STEPS.map((step) => step * sizePx)
    );
  }

  return (liveLine) => {
    const layout = layouts.get(liveLine) ?? arrangeCallouts(liveLine);
    layouts.set(liveLine, layout);
    return layout;
  };
}

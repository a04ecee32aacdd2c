import { minBy } from 'es-toolkit/array';

import type { Size } from '@/core/chart/use-layout-size';

import {
  interpolatePixel,
  listMovements,
  measureLengthPx,
  type PixelSegment,
  toPixelSegments,
} from '../chart-geometry';
import type { PixelPoint } from '../chart-scales';
import {
  CHART_FONT_SIZE_PX,
  type LayerInput,
  type TextShape,
} from './chart-layer';
import { createCrossingCounter } from './crossing-counter';
import { MARKER_RADIUS_PX } from './marker-layer';

const CHARACTER_WIDTH_PX = 0.65 * CHART_FONT_SIZE_PX;
const LINE_OFFSETS_PX = [9, -9];
const LABEL_FRACTIONS = [0.5, 0.25, 0.75];

/** Centred on its point. */
type PixelBox = PixelPoint & Size;

interface LabelBox extends PixelBox {
  readonly angleDegrees: number;
  readonly centerLine: PixelSegment;
}

/** The part of `segment` inside the plot, by Liang-Barsky clipping; empty if there is none. */
function clipSegment(
  segment: PixelSegment,
  { width, height }: Size
): PixelSegment[] {
  const [start, end] = segment;
  const xFractions = [0, width].map((x) => (x - start.x) / (end.x - start.x));
  const yFractions = [0, height].map((y) => (y - start.y) / (end.y - start.y));
  const from = Math.max(0, Math.min(...xFractions), Math.min(...yFractions));
  const to = Math.min(1, Math.max(...xFractions), Math.max(...yFractions));
  return from < to
    ? [[interpolatePixel(segment, from), interpolatePixel(segment, to)]]
    : [];
}

/** The boxes of `text` at each possible position on either side of `segment`. */
function listLabelBoxes(segment: PixelSegment, text: string): LabelBox[] {
  const [start, end] = segment;
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const extentX = text.length * CHARACTER_WIDTH_PX * cosine;
  const extentY = text.length * CHARACTER_WIDTH_PX * sine;
  return LINE_OFFSETS_PX.flatMap((offsetPx) =>
    LABEL_FRACTIONS.map((fraction) => {
      const linePoint = interpolatePixel(segment, fraction);
      const x = linePoint.x + offsetPx * sine;
      const y = linePoint.y - offsetPx * cosine;
      return {
        x,
        y,
        width: extentX + CHART_FONT_SIZE_PX * Math.abs(sine),
        height: Math.abs(extentY) + CHART_FONT_SIZE_PX * cosine,
        angleDegrees: (angle * 180) / Math.PI,
        centerLine: [
          { x: x - extentX / 2, y: y - extentY / 2 },
          { x: x + extentX / 2, y: y + extentY / 2 },
        ],
      };
    })
  );
}

function intersectsBox(a: PixelBox, b: PixelBox): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2
  );
}

function isInsidePlot(box: PixelBox, { width, height }: Size): boolean {
  return (
    Math.abs(box.x - width / 2) <= (width - box.width) / 2 &&
    Math.abs(box.y - height / 2) <= (height - box.height) / 2
  );
}

/**
 * Writes the train code beside each line, where it overlaps no other label and
 * the fewest lines. An actual trajectory is labelled only if its train has no trip.
 */
export function drawTrainLabels({
  content,
  scales,
  theme,
}: LayerInput): TextShape[] {
  if (!content.showsTrainCodes) return [];
  const plannedTrainIds = new Set(
    content.trips.map(({ plan }) => plan.trainId)
  );
  const lines = [
    ...content.trips.map((trip) => ({
      text: trip.plan.trainCode,
      movements: trip.sections,
      fill: theme.colors.text,
    })),
    ...content.trajectories
      .filter(({ trainId }) => !plannedTrainIds.has(trainId))
      .map(({ trainCode, trajectory }) => ({
        text: trainCode,
        movements: listMovements(trajectory),
        fill: theme.tones.live.text,
      })),
  ];
  const occupiedBoxes: PixelBox[] = content.markers
    .map((marker) => ({
      ...scales.toPixelPoint(marker),
      width: 2 * MARKER_RADIUS_PX,
      height: 2 * MARKER_RADIUS_PX,
    }))
    .filter((box) => isInsidePlot(box, scales));

  const visibleLines = lines.map(({ movements, ...line }) => ({
    ...line,
    segments: toPixelSegments(movements, scales)
      .flatMap((segment) => clipSegment(segment, scales))
      .sort((a, b) => measureLengthPx(b) - measureLengthPx(a)),
  }));
  const countCrossings = createCrossingCounter(
    visibleLines.flatMap(({ segments }) => segments)
  );

  const labels: TextShape[] = [];
  for (const { text, segments, fill } of visibleLines) {
    const freeBoxes = segments
      .flatMap((segment) => listLabelBoxes(segment, text))
      .filter(
        (box) =>
          isInsidePlot(box, scales) &&
          !occupiedBoxes.some((other) => intersectsBox(box, other))
      );
    const box = minBy(freeBoxes, ({ centerLine }) =>
      countCrossings(centerLine)
    );
    if (!box) continue;
    occupiedBoxes.push(box);
    labels.push({ ...box, text, fill });
  }
  return labels;
}

import { getDayWindow, MS_PER_HOUR } from '@railhead/domain';
import { range } from 'es-toolkit/math';

import type { PrintableDocument } from '@/core/adapters/files';
import type { AxisWindow } from '@/core/chart/axis-window';
import { formatMessage } from '@/core/i18n/format-message';
import { type HtmlFragment, renderHtml } from '@/core/printing/html';
import { lightTheme } from '@/core/theme/theme';

import { listStationLabels, listTimeLabels } from '../chart/axis-labels';
import type { ChartContent } from '../chart/chart-content';
import { createScales } from '../chart/chart-scales';
import { getLineWindow } from '../chart/chart-viewport';
import { drawLayers } from '../chart/layers';
import {
  CHART_FONT_SIZE_PX,
  type ChartShape,
  formatTextTransform,
} from '../chart/layers/chart-layer';
import { createDayPrintout } from './day-printout';

const PAGE_DURATION_MS = 6 * MS_PER_HOUR;
const PLOT_SIZE = { width: 860, height: 500 };
/** The plot, with room for station names on its left and times below it. */
const VIEW_BOX = '-130 -5 1010 530';
const STYLES = `svg { display: block; width: 100%; break-inside: avoid; font-size: ${CHART_FONT_SIZE_PX}px; }`;

function renderShape(shape: ChartShape): HtmlFragment {
  if ('text' in shape) {
    return renderHtml`<text
      transform="${formatTextTransform(shape)}"
      fill="${shape.fill}"
      >${shape.text}</text
    >`;
  }
  return renderHtml`<path
    d="${shape.d}"
    fill="${shape.fill ?? 'none'}"
    fill-opacity="${shape.fillOpacity ?? 1}"
    stroke="${shape.stroke ?? 'none'}"
    stroke-width="${shape.strokeWidth ?? 1}"
    stroke-dasharray="${shape.strokeDasharray ?? 'none'}"
  />`;
}

function renderPage(content: ChartContent, time: AxisWindow): HtmlFragment {
  const scales = createScales(
    { time, chainage: getLineWindow(content.line) },
    PLOT_SIZE
  );
  const shapes = drawLayers({
    content,
    scales,
    theme: lightTheme,
    hatchFill: 'url(#hatch)',
  });
  const stationLabels = listStationLabels(content, scales).map(
    ({ value, text }) =>
      renderHtml`<text x="-6" y="${scales.toY(value)}" dy="0.35em">${text}</text>`
  );
  const timeLabels = listTimeLabels(content, scales)
    .filter(({ value }) => time.start <= value && value <= time.end)
    .map(
      ({ value, text }) =>
        renderHtml`<text x="${scales.toX(value)}" y="${scales.height}" dy="1.5em"
          >${text}</text
        >`
    );
  return renderHtml`<svg viewBox="${VIEW_BOX}" text-anchor="middle">
    <pattern
      id="hatch"
      width="6"
      height="6"
      patternUnits="userSpaceOnUse"
      patternTransform="rotate(45)"
    >
      <rect width="2" height="6" fill="${lightTheme.tones.warning.solid}" />
    </pattern>
    <clipPath id="plot">
      <rect width="${scales.width}" height="${scales.height}" />
    </clipPath>
    <g clip-path="url(#plot)" stroke-linecap="round" font-weight="600">
      ${shapes.map(renderShape)}
    </g>
    <g text-anchor="end">${stationLabels}</g>
    ${timeLabels}
  </svg>`;
}

/** One page for each six hours in which a train is planned or recorded. */
export function createDiagramPrintout(
  content: ChartContent
): PrintableDocument {
  const { line, date, trips, trajectories } = content;
  const { startMs, endMs } = getDayWindow(date, line.timeZone, trips);
  const actualPoints = trajectories.flatMap(({ trajectory }) => trajectory);
  const hasTrains = ({ start, end }: AxisWindow): boolean =>
    trips.some(
      (trip) => trip.origin.arrMs < end && start <= trip.destination.depMs
    ) || actualPoints.some(({ timeMs }) => start <= timeMs && timeMs < end);
  const pages = range(startMs, endMs, PAGE_DURATION_MS)
    .map((start) => ({ start, end: start + PAGE_DURATION_MS }))
    .filter(hasTrains)
    .map((time) => renderPage(content, time));
  return createDayPrintout(content, {
    title: formatMessage('workingDiagram.title'),
    legend: formatMessage('workingDiagram.printLegend'),
    body: renderHtml`${pages}`,
    styles: STYLES,
    orientation: 'landscape',
  });
}

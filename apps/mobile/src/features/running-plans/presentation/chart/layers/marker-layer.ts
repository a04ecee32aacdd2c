import { formatCirclePath, measureLengthPx } from '../chart-geometry';
import type { ChartShape, LayerInput, TextShape } from './chart-layer';

export const MARKER_RADIUS_PX = 8;
const LABEL_OFFSET_PX = 22;
const MIN_LABEL_DISTANCE_PX = 48;

/** Each marker is a disc with an exclamation mark, so that colour is not its only signal. */
export function drawMarkers({
  content,
  scales,
  theme,
}: LayerInput): ChartShape[] {
  const { start, end } = scales.drawnTime;
  const markers = content.markers
    .filter(({ timeMs }) => start <= timeMs && timeMs <= end)
    .map((marker) => ({ ...marker, ...scales.toPixelPoint(marker) }));

  const symbols = (['warning', 'danger'] as const).flatMap((tone) => {
    const points = markers.filter((marker) => marker.tone === tone);
    return [
      {
        d: points
          .map((point) => formatCirclePath(point, MARKER_RADIUS_PX))
          .join(''),
        fill: theme.tones[tone].solid,
        stroke: theme.colors.background,
        strokeWidth: 1.5,
      },
      {
        d: points.map(({ x, y }) => `M${x} ${y - 3.5}v3.5m0 3.5v0.1`).join(''),
        stroke: theme.tones[tone].onSolid,
        strokeWidth: 2,
      },
    ];
  });

  const labels: TextShape[] = [];
  for (const { label, tone, x, y } of markers) {
    const point = { x: x + LABEL_OFFSET_PX, y: y + 2 * MARKER_RADIUS_PX };
    const isCrowded = labels.some(
      (other) => measureLengthPx([point, other]) < MIN_LABEL_DISTANCE_PX
    );
    if (!label || isCrowded) continue;
    labels.push({
      ...point,
      text: label,
      fill: theme.tones[tone].text,
    });
  }
  return [...symbols, ...labels];
}

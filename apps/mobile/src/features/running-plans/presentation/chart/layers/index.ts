import { drawAreas, drawZones } from './area-layers';
import type { ChartShape, LayerInput } from './chart-layer';
import { drawGrid, drawNowLine } from './grid-layers';
import { drawMarkers } from './marker-layer';
import { drawTrainLabels } from './train-label-layer';
import { drawActualTrajectories, drawPlannedTrips } from './trajectory-layers';

/** From the back to the front. */
const LAYERS = [
  drawAreas,
  drawGrid,
  drawZones,
  drawNowLine,
  drawPlannedTrips,
  drawActualTrajectories,
  drawTrainLabels,
  drawMarkers,
];

/** Layers return plain shapes, so that the screen and the printed page share them. */
export function drawLayers(input: LayerInput): ChartShape[] {
  return LAYERS.flatMap((drawLayer) => drawLayer(input)).filter(
    (shape) => 'text' in shape || shape.d !== ''
  );
}

import { range } from 'es-toolkit/math';

import {
  interpolatePixel,
  measureLengthPx,
  type PixelSegment,
} from '../chart-geometry';

const CELL_SIZE_PX = 6;
/** More cells than a row of any plot has. */
const ROW_CELL_COUNT = 4096;

function listCellIndexes(segment: PixelSegment): number[] {
  const stepCount = Math.ceil((2 * measureLengthPx(segment)) / CELL_SIZE_PX);
  return range(stepCount + 1).map((step) => {
    const { x, y } = interpolatePixel(segment, step / stepCount);
    return (
      Math.floor(y / CELL_SIZE_PX) * ROW_CELL_COUNT +
      Math.floor(x / CELL_SIZE_PX)
    );
  });
}

/** Returns a function that counts the points of a segment that share a grid cell with `obstacles`. */
export function createCrossingCounter(
  obstacles: readonly PixelSegment[]
): (segment: PixelSegment) => number {
  const occupiedIndexes = new Set(obstacles.flatMap(listCellIndexes));
  return (segment) =>
    listCellIndexes(segment).filter((index) => occupiedIndexes.has(index))
      .length;
}

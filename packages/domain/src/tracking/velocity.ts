import { meanBy, sumBy } from 'es-toolkit';

import { measureOffsetM, MS_PER_SECOND } from '../common/index.ts';

export const KMH_PER_M_PER_SECOND = 3.6;

const WINDOW_MS = 10 * MS_PER_SECOND;
/** Kept regardless of age, so that the first fixes after a gap are not judged alone. */
const RETAINED_SAMPLE_COUNT = 5;
/** Bounds the sample count for receivers that report faster than 1 Hz. */
const MIN_SAMPLE_INTERVAL_MS = 900;
const PRECISE_SAMPLE_COUNT = 4;
/** The scatter of an RTK receiver, whose fixes need no longer window. */
const PRECISE_SCATTER_M = 0.05;
/** The worst accuracy of an accepted fix. */
const FIX_ERROR_M = 10;
const MIN_VELOCITY_KMH = 3;

export interface VelocitySample {
  readonly timeMs: number;
  readonly km: number;
}

interface LinearFit {
  readonly velocityKmh: number;
  readonly displacementM: number;
  /** Root mean square of the residuals. */
  readonly scatterM: number;
}

/** Least-squares fit of chainage over time; null below two samples. */
function fitSamples(samples: readonly VelocitySample[]): LinearFit | null {
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last || first.timeMs === last.timeMs) return null;

  const points = samples.map(({ timeMs, km }) => ({
    x: (timeMs - first.timeMs) / MS_PER_SECOND,
    y: measureOffsetM(first.km, km),
  }));
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const slope =
    sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumBy(points, ({ x }) => (x - meanX) ** 2);
  return {
    velocityKmh: Math.round(slope * KMH_PER_M_PER_SECOND * 10) / 10,
    displacementM:
      Math.abs(slope * (last.timeMs - first.timeMs)) / MS_PER_SECOND,
    scatterM: Math.sqrt(
      meanBy(points, ({ x, y }) => (y - meanY - slope * (x - meanX)) ** 2)
    ),
  };
}

/** The fit whose movement is distinguishable from noise, if there is one. */
function findSignificantFit(
  samples: readonly VelocitySample[]
): LinearFit | null {
  const preciseFit = fitSamples(samples.slice(-PRECISE_SAMPLE_COUNT));
  // Two samples have no scatter to judge.
  if (
    samples.length > 2 &&
    preciseFit &&
    preciseFit.scatterM <= PRECISE_SCATTER_M
  ) {
    return preciseFit;
  }

  const newestMs = samples.at(-1)?.timeMs ?? 0;
  const windowFit = fitSamples(
    samples.filter(({ timeMs }) => newestMs - timeMs <= WINDOW_MS)
  );
  if (windowFit && windowFit.displacementM >= 2 * FIX_ERROR_M) return windowFit;

  const fullFit = fitSamples(samples);
  return fullFit && fullFit.displacementM >= FIX_ERROR_M ? fullFit : null;
}

/** Appends the newest `sample` and drops the samples that left the window. */
export function appendVelocitySample(
  samples: readonly VelocitySample[],
  sample: VelocitySample
): VelocitySample[] {
  const [secondLast, last] = samples.slice(-2);
  const replacesLast =
    secondLast &&
    last &&
    last.timeMs - secondLast.timeMs < MIN_SAMPLE_INTERVAL_MS;
  const candidates = [
    ...(replacesLast ? samples.slice(0, -1) : samples),
    sample,
  ];
  return candidates.filter(
    ({ timeMs }, index) =>
      sample.timeMs - timeMs <= WINDOW_MS ||
      index >= candidates.length - RETAINED_SAMPLE_COUNT
  );
}

/**
 * Signed velocity, positive in the up direction, for the closing-speed rules.
 * The displayed speed is unsuitable there: with 3 m of noise, two parked trains
 * would regularly appear to close at more than 15 km/h.
 */
export function estimateVelocityKmh(
  samples: readonly VelocitySample[]
): number {
  const velocityKmh = findSignificantFit(samples)?.velocityKmh ?? 0;
  return Math.abs(velocityKmh) < MIN_VELOCITY_KMH ? 0 : velocityKmh;
}

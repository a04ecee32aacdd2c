import { MS_PER_SECOND } from '../common/index.ts';
import type { AlignmentIndex, Coordinates } from './alignment-index.ts';

export const MAX_FIX_ACCURACY_M = 10;
export const MAX_FIX_OFFSET_M = 50;
export const MAX_CLOCK_SKEW_MS = 60 * MS_PER_SECOND;

export const FIX_REJECTION_REASONS = [
  'poor_accuracy',
  'off_alignment',
  'future_time',
] as const;
export type FixRejectionReason = (typeof FIX_REJECTION_REASONS)[number];
export type LocationRejectionReason = Exclude<
  FixRejectionReason,
  'future_time'
>;

/** A GNSS reading, before it is accepted or rejected. */
export interface FixReading extends Coordinates {
  readonly time: string;
  readonly accuracyM?: number | null;
}

type FixAssessment<Reason> =
  | { readonly accepted: true; readonly km: number }
  | { readonly accepted: false; readonly reason: Reason };

/** Applies the accuracy and offset limits, which need no trusted clock. */
export function locateReading(
  alignmentIndex: AlignmentIndex,
  reading: FixReading
): FixAssessment<LocationRejectionReason> {
  const accuracyM = reading.accuracyM ?? Infinity;
  if (accuracyM < 0 || accuracyM > MAX_FIX_ACCURACY_M) {
    return { accepted: false, reason: 'poor_accuracy' };
  }
  const projection = alignmentIndex.projectPoint(reading, MAX_FIX_OFFSET_M);
  if (!projection) return { accepted: false, reason: 'off_alignment' };
  return { accepted: true, km: projection.km };
}

/** Applies every acceptance rule. `nowMs` is the time of the server. */
export function assessFix(
  alignmentIndex: AlignmentIndex,
  reading: FixReading,
  nowMs: number
): FixAssessment<FixRejectionReason> {
  if (Date.parse(reading.time) - nowMs > MAX_CLOCK_SKEW_MS) {
    return { accepted: false, reason: 'future_time' };
  }
  return locateReading(alignmentIndex, reading);
}

import type { Line } from '@railhead/contracts';
import {
  applyFix,
  type FixReading,
  getAlignmentIndex,
  locateReading,
  type LocationRejectionReason,
  MAX_CLOCK_SKEW_MS,
  restoreTrackingState,
  toIsoInstant,
  type TrackingState,
  type TrainPosition,
} from '@railhead/domain';

/** A receiver's time and the device clock normally agree within this. */
const CLOCK_TOLERANCE_MS = 5000;

interface ReadingContext {
  readonly line: Line;
  /** The server's position of the train, which the first reading continues from. */
  readonly serverPosition: TrainPosition | undefined;
  readonly deviceNowMs: number;
  readonly serverNowMs: number;
}

type ReadingOutcome =
  | { readonly accepted: true; readonly position: TrainPosition }
  | { readonly accepted: false; readonly reason: LocationRejectionReason };

/**
 * Derives the position of the terminal's own train with the server's rules. It
 * works offline and with a wrong device clock, because the warnings depend on it.
 */
export class OwnPositionTracker {
  private state: TrackingState | null = null;

  constructor(private readonly trainId: string) {}

  applyReading(reading: FixReading, context: ReadingContext): ReadingOutcome {
    const { line, deviceNowMs, serverNowMs } = context;
    const assessment = locateReading(getAlignmentIndex(line), reading);
    if (!assessment.accepted) return assessment;

    const receivedAt = toIsoInstant(serverNowMs);
    const fix = {
      trainId: this.trainId,
      time: reading.time,
      receivedAt,
      km: assessment.km,
    };
    this.state = applyFix(this.getPreviousState(reading, context), fix, line);

    const { position } = this.state;
    if (Math.abs(serverNowMs - deviceNowMs) <= MAX_CLOCK_SKEW_MS) {
      return { accepted: true, position };
    }
    // A position dated by a slow clock would always be stale.
    return {
      accepted: true,
      position: { ...position, time: receivedAt, lastKnownAt: receivedAt },
    };
  }

  private getPreviousState(
    reading: FixReading,
    { serverPosition, deviceNowMs }: ReadingContext
  ): TrackingState | null {
    const state =
      this.state ?? (serverPosition && restoreTrackingState(serverPosition));
    if (!state) return null;

    // After the clock is set back, every new reading would be ignored as late.
    const stateTimeMs = Date.parse(state.position.time);
    const wasClockSetBack =
      Date.parse(reading.time) < stateTimeMs &&
      stateTimeMs > deviceNowMs + CLOCK_TOLERANCE_MS;
    return wasClockSetBack ? null : state;
  }
}

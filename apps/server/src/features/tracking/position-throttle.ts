import type { TrainPosition } from '@railhead/domain';

export interface ThrottleLimits {
  readonly intervalMs: number;
  readonly maxPositionCount: number;
}

/**
 * Emits at once when idle, then at most once an interval. A train that is
 * waiting keeps its turn, and only its newest position is emitted.
 */
export class PositionThrottle {
  private readonly pendingPositions = new Map<string, TrainPosition>();
  private isWaiting = false;

  constructor(
    private readonly limits: ThrottleLimits,
    private readonly emitPositions: (positions: TrainPosition[]) => void
  ) {}

  addPositions(positions: readonly TrainPosition[]): void {
    for (const position of positions) {
      this.pendingPositions.set(position.trainId, position);
    }
    if (!this.isWaiting) this.flushPositions();
  }

  discardPosition(trainId: string): void {
    this.pendingPositions.delete(trainId);
  }

  private flushPositions(): void {
    const { intervalMs, maxPositionCount } = this.limits;
    const positions = this.pendingPositions
      .values()
      .take(maxPositionCount)
      .toArray();
    this.isWaiting = positions.length > 0;
    if (!this.isWaiting) return;

    for (const { trainId } of positions) this.discardPosition(trainId);
    this.emitPositions(positions);
    // This paces the network and decides no rule, so it does not use `Clock`.
    setTimeout(() => this.flushPositions(), intervalMs).unref();
  }
}

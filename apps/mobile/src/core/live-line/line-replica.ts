import type { FixRejection, Line, Snapshot } from '@railhead/contracts';
import type { TrainPosition } from '@railhead/domain';
import { keyBy, sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import type { LineRecords } from './snapshot-changes';

type ByTrainId<Value> = Readonly<Record<string, Value>>;

export interface LiveLine extends LineRecords {
  readonly line: Line;
  readonly positions: ByTrainId<TrainPosition>;
  readonly fixRejections: ByTrainId<FixRejection>;
}

export interface RecordChange {
  readonly revision: number;
  readonly applyChange: (records: LineRecords) => LineRecords;
}

function mergePositions(
  current: ByTrainId<TrainPosition>,
  updates: readonly TrainPosition[]
): ByTrainId<TrainPosition> {
  const merged = { ...current };
  for (const position of updates) {
    const known = merged[position.trainId];
    if (!known || known.time <= position.time)
      merged[position.trainId] = position;
  }
  return merged;
}

/**
 * Combines snapshots with the events that race them. The snapshot is the
 * authority; events with a newer revision are replayed on it in order.
 */
export class LineReplica {
  private base: { readonly line: Line; readonly snapshot: Snapshot } | null =
    null;
  private changes: readonly RecordChange[] = [];
  private changesSinceRequest: RecordChange[] = [];
  private positions: ByTrainId<TrainPosition> = {};
  private positionsSinceRequest: ByTrainId<TrainPosition> = {};
  private fixRejections: ByTrainId<FixRejection> = {};
  private records: LineRecords | null = null;

  get snapshotRevision(): number | undefined {
    return this.base?.snapshot.revision;
  }

  get liveLine(): LiveLine | null {
    if (!this.base || !this.records) return null;
    return {
      ...this.records,
      line: this.base.line,
      positions: this.positions,
      fixRejections: this.fixRejections,
    };
  }

  /** Everything received before this call is contained in the requested snapshot. */
  markSnapshotRequested(): void {
    this.changesSinceRequest = [];
    this.positionsSinceRequest = {};
  }

  setSnapshot(line: Line, snapshot: Snapshot): void {
    this.base = { line, snapshot };
    this.positions = mergePositions({}, [
      ...snapshot.positions,
      ...Object.values(this.positionsSinceRequest),
    ]);
    this.fixRejections = keyBy(
      snapshot.fixRejections,
      ({ trainId }) => trainId
    );
    this.replayChanges(this.changesSinceRequest);
  }

  addChange(change: RecordChange): void {
    this.changesSinceRequest.push(change);
    this.replayChanges([...this.changes, change]);
  }

  addPositions(positions: readonly TrainPosition[]): void {
    this.fixRejections = omit(
      this.fixRejections,
      positions.map(({ trainId }) => trainId)
    );
    this.positions = mergePositions(this.positions, positions);
    this.positionsSinceRequest = mergePositions(
      this.positionsSinceRequest,
      positions
    );
  }

  addFixRejections(rejections: readonly FixRejection[]): void {
    this.fixRejections = {
      ...this.fixRejections,
      ...keyBy(rejections, ({ trainId }) => trainId),
    };
  }

  private replayChanges(changes: readonly RecordChange[]): void {
    if (!this.base) return;
    const { revision, trains, zones, workSites, alarms, orders } =
      this.base.snapshot;
    this.changes = sortBy(
      changes.filter((change) => change.revision > revision),
      ['revision']
    );
    this.records = this.changes.reduce(
      (records, change) => change.applyChange(records),
      { trains, zones, workSites, alarms, orders }
    );
  }
}

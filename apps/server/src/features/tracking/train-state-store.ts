import { Injectable } from '@nestjs/common';

import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import type { TrainStateEntity } from '../trains/train.entities.ts';

export type TrainState = Readonly<Omit<TrainStateEntity, 'lineId' | 'version'>>;

interface CachedStates {
  /** The highest committed `version` among the rows of the line. */
  version: number;
  readonly states: Map<string, TrainState>;
}

const SELECT_CHANGED_STATES = `
  SELECT train_id AS "trainId", version, position, motion, rejection,
    to_json(removed_at) AS "removedAt"
  FROM train_state WHERE line_id = $1 AND version > $2 ORDER BY version`;

const UPSERT_STATES = `
  INSERT INTO train_state (line_id, version, train_id, position, motion, rejection, removed_at)
  SELECT $1, $2, * FROM json_to_recordset($3) AS state (
    "trainId" uuid, position json, motion json, rejection json, "removedAt" timestamptz
  )
  ON CONFLICT (train_id) DO UPDATE SET
    version = excluded.version, position = excluded.position, motion = excluded.motion,
    rejection = excluded.rejection, removed_at = excluded.removed_at`;

/**
 * Train states live in PostgreSQL, so that server instances agree. This store
 * caches the committed rows and reads only those that another instance wrote.
 */
@Injectable()
export class TrainStateStore {
  private readonly caches = new Map<string, CachedStates>();

  /** The states of the line by train id. Must precede `writeStates`. */
  async readStates({
    manager,
    lineId,
  }: LineTransaction): Promise<ReadonlyMap<string, TrainState>> {
    const cache = this.getCache(lineId);
    const rows = await manager.query<(TrainState & { version: number })[]>(
      SELECT_CHANGED_STATES,
      [lineId, cache.version]
    );
    for (const { version, ...state } of rows) {
      cache.version = version;
      cache.states.set(state.trainId, state);
    }
    return cache.states;
  }

  async writeStates(
    transaction: LineTransaction,
    states: readonly TrainState[]
  ): Promise<void> {
    if (states.length === 0) return;
    const { manager, lineId } = transaction;
    const cache = this.getCache(lineId);
    const version = cache.version + 1;
    await manager.query(UPSERT_STATES, [
      lineId,
      version,
      JSON.stringify(states),
    ]);

    transaction.runAfterCommit(() => {
      // The next holder of the line lock can have read these rows already.
      if (cache.version >= version) return;
      cache.version = version;
      for (const state of states) cache.states.set(state.trainId, state);
    });
  }

  private getCache(lineId: string): CachedStates {
    const cache = this.caches.get(lineId) ?? { version: 0, states: new Map() };
    this.caches.set(lineId, cache);
    return cache;
  }
}

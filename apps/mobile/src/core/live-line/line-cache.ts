import {
  type Line,
  lineSchema,
  type Snapshot,
  snapshotSchema,
} from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { Mutex } from 'es-toolkit/promise';

import type { KeyValueStorage } from '../adapters/storage';
import { readCachedJson } from '../storage/read-cached-json';
import type { LiveLine } from './line-replica';

/** The copy of a line on the device, which lets the app start without a connection. */
export class LineCache {
  private readonly writeMutex = new Mutex();
  private storedLine: Line | null = null;
  private newestWriteId = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string
  ) {}

  async readLine(): Promise<{ line: Line; snapshot: Snapshot } | null> {
    const line = await readCachedJson(
      this.storage,
      `${this.keyPrefix}:line`,
      lineSchema
    );
    const snapshot = await readCachedJson(
      this.storage,
      `${this.keyPrefix}:snapshot`,
      snapshotSchema
    );
    this.storedLine = line;
    return line && snapshot && { line, snapshot };
  }

  /** Resolves with false if the storage refused the write, or a newer one replaced it. */
  async writeLine(
    { line, positions, fixRejections, ...records }: LiveLine,
    syncedAtMs: number
  ): Promise<boolean> {
    const snapshot: Snapshot = {
      ...records,
      // Every event received after a restart is newer than the cache.
      revision: -1,
      serverTime: toIsoInstant(syncedAtMs),
      lineVersion: line.version,
      positions: Object.values(positions),
      fixRejections: Object.values(fixRejections),
    };
    const writeId = ++this.newestWriteId;
    await this.writeMutex.acquire();
    try {
      if (writeId !== this.newestWriteId) return false;
      if (line !== this.storedLine)
        await this.storage.writeItem(
          `${this.keyPrefix}:line`,
          JSON.stringify(line)
        );
      this.storedLine = line;
      await this.storage.writeItem(
        `${this.keyPrefix}:snapshot`,
        JSON.stringify(snapshot)
      );
      return true;
    } catch {
      return false;
    } finally {
      this.writeMutex.release();
    }
  }
}

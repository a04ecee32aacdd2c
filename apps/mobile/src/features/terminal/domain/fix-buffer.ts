import { fixReadingSchema } from '@railhead/contracts';
import type { FixReading } from '@railhead/domain';
import { uniq } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';

import type { KeyValueStorage } from '@/core/adapters/storage';

/** The storage cannot append, so each reading rewrites a file of at most this size. */
export const CHUNK_READING_COUNT = 120;
/** 33 hours at 1 Hz, which leaves room for partial chunks within 24 hours. */
export const MAX_CHUNK_COUNT = 1000;
const KEY_PREFIX = 'fixes:';

interface FixChunk {
  readonly index: number;
  readonly readings: FixReading[];
}

/** An unreadable line is skipped, or it would block every later reading. */
function parseReadings(text: string): FixReading[] {
  return text.split('\n').flatMap((line) => {
    try {
      return fixReadingSchema.parse(JSON.parse(line));
    } catch {
      return [];
    }
  });
}

export async function listBufferedTrainIds(
  storage: KeyValueStorage
): Promise<string[]> {
  const keys = await storage.listKeys(KEY_PREFIX);
  return uniq(
    keys.map((key) => key.slice(KEY_PREFIX.length, key.lastIndexOf(':')))
  );
}

/**
 * The unsent readings of one train, in numbered files of JSON lines. They belong
 * to the train, so the next driver on this device sends what the last one left.
 */
export class FixBuffer {
  private readonly mutex = new Mutex();
  private readonly keyPrefix: string;
  /** Ascending; null until the storage has been listed. */
  private chunkIndexes: number[] | null = null;
  /** The newest chunk, for as long as readings can be added to it. */
  private openChunk: {
    readonly index: number;
    readonly lines: string[];
  } | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    trainId: string
  ) {
    this.keyPrefix = `${KEY_PREFIX}${trainId}:`;
  }

  /** Resolves when `reading` is on disk. A full buffer drops its oldest chunk. */
  appendReading(reading: FixReading): Promise<void> {
    return this.runExclusively(async (indexes) => {
      if (
        !this.openChunk ||
        this.openChunk.lines.length === CHUNK_READING_COUNT
      ) {
        this.openChunk = { index: (indexes.at(-1) ?? 0) + 1, lines: [] };
        indexes.push(this.openChunk.index);
      }
      const { index, lines } = this.openChunk;
      lines.push(JSON.stringify(reading));
      await this.storage.writeItem(this.keyPrefix + index, lines.join('\n'));

      for (const excessIndex of indexes.slice(0, -MAX_CHUNK_COUNT)) {
        await this.deleteFile(excessIndex);
      }
    });
  }

  readNewestReading(): Promise<FixReading | undefined> {
    return this.runExclusively(async (indexes) => {
      const index = indexes.at(-1);
      if (index === undefined) return undefined;
      return (await this.readFile(index)).at(-1);
    });
  }

  /** Also closes the chunk, so that deleting it cannot lose a later reading. */
  readOldestChunk(): Promise<FixChunk | null> {
    return this.runExclusively(async ([index]) => {
      if (index === undefined) return null;
      if (index === this.openChunk?.index) this.openChunk = null;
      return { index, readings: await this.readFile(index) };
    });
  }

  deleteChunk({ index }: FixChunk): Promise<void> {
    return this.runExclusively(() => this.deleteFile(index));
  }

  private async readFile(index: number): Promise<FixReading[]> {
    return parseReadings(
      (await this.storage.readItem(this.keyPrefix + index)) ?? ''
    );
  }

  private async deleteFile(index: number): Promise<void> {
    await this.storage.deleteItem(this.keyPrefix + index);
    this.chunkIndexes &&= this.chunkIndexes.filter((other) => other !== index);
  }

  private async listStoredIndexes(): Promise<number[]> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    return keys
      .map((key) => Number(key.slice(this.keyPrefix.length)))
      .sort((a, b) => a - b);
  }

  private async runExclusively<Result>(
    operation: (chunkIndexes: number[]) => Promise<Result>
  ): Promise<Result> {
    await this.mutex.acquire();
    try {
      this.chunkIndexes ??= await this.listStoredIndexes();
      return await operation(this.chunkIndexes);
    } finally {
      this.mutex.release();
    }
  }
}

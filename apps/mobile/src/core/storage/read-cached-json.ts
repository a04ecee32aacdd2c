import type { z } from 'zod';

import type { KeyValueStorage } from '../adapters/storage';

/** Reads a copy of server data. One that is missing or unreadable is null, and is fetched again. */
export async function readCachedJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<Value | null> {
  try {
    const text = await storage.readItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

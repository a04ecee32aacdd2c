export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Durable text by key. A write is atomic, and on disk when it resolves. */
export interface KeyValueStorage {
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
  listKeys(prefix: string): Promise<readonly string[]>;
}

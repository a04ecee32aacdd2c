import { createStore, del, get, keys, set } from 'idb-keyval';

import type { AttachmentStorage } from '@/core/adapters/files';
import type { KeyValueStorage, TokenStorage } from '@/core/adapters/storage';

import { readBlob } from './blobs';

const TOKEN_KEY = 'railhead.token';
const OBJECT_STORE_NAME = 'items';

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, OBJECT_STORE_NAME);
  return {
    readItem: async (key) => (await get<string>(key, store)) ?? null,
    writeItem: (key, value) => set(key, value, store),
    deleteItem: (key) => del(key, store),
    listKeys: async (prefix) =>
      (await keys<string>(store)).filter((key) => key.startsWith(prefix)),
  };
}

export function createAttachmentStorage(): AttachmentStorage {
  const store = createStore('railhead-attachments', OBJECT_STORE_NAME);
  return {
    saveAttachment: async (key, file) => set(key, await readBlob(file), store),
    async getAttachmentUri(key) {
      const blob = await get<Blob>(key, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    deleteAttachment: (key) => del(key, store),
  };
}

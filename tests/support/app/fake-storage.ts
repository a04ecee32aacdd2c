export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    readItem: async (key) => items.get(key) ?? null,
    writeItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
    listKeys: async (prefix) =>
      [...items.keys()].filter((key) => key.startsWith(prefix)),
  };
}

export function createMemoryTokenStorage() {
  const storage = {
    token: null,
    readToken: async () => storage.token,
    async writeToken(token) {
      storage.token = token;
    },
    async deleteToken() {
      storage.token = null;
    },
  };
  return storage;
}

export function createMemoryAttachmentStorage() {
  const files = new Map();
  return {
    files,
    saveAttachment: async (key, file) => void files.set(key, file),
    getAttachmentUri: async (key) => files.get(key)?.uri ?? null,
    deleteAttachment: async (key) => void files.delete(key),
  };
}

import { Directory, File, Paths } from 'expo-file-system';

import type { AttachmentStorage } from '@/core/adapters/files';
import type { KeyValueStorage } from '@/core/adapters/storage';

import { createSerialQueue } from './serial-queue';

/** Not percent-encoding, which the file URI would decode again. */
function encodeFileName(key: string): string {
  return key.replace(
    /[^a-z\d-]/gi,
    (character) => `_${character.charCodeAt(0)}_`
  );
}

function decodeFileName(fileName: string): string {
  return fileName.replace(/_(\d+)_/g, (_match, code: string) =>
    String.fromCharCode(Number(code))
  );
}

function openDirectory(name: string): Directory {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return directory;
}

function getFile(directory: Directory, key: string): File {
  return new File(directory, encodeFileName(key));
}

/**
 * `File.write` is not atomic, and an overwriting move deletes its target first.
 * A value is therefore written as a partial file, staged once it is complete,
 * and then moved over the old value. A launch finishes an interrupted move.
 */
export function createFileStorage(): KeyValueStorage {
  const valueDirectory = openDirectory('values');
  const stagingDirectory = openDirectory('staged-values');
  const runSerially = createSerialQueue();

  for (const stagedFile of stagingDirectory.list()) {
    stagedFile.moveSync(new File(valueDirectory, stagedFile.name), {
      overwrite: true,
    });
  }

  return {
    readItem: (key) =>
      runSerially(async () => {
        const file = getFile(valueDirectory, key);
        return file.exists ? file.text() : null;
      }),
    writeItem: (key, value) =>
      runSerially(async () => {
        const file = new File(Paths.document, 'partial-value');
        file.create({ overwrite: true });
        await file.write(value);
        await file.move(getFile(stagingDirectory, key), { overwrite: true });
        await file.move(getFile(valueDirectory, key), { overwrite: true });
      }),
    deleteItem: (key) =>
      runSerially(async () => deleteFile(getFile(valueDirectory, key))),
    listKeys: (prefix) =>
      runSerially(async () =>
        valueDirectory
          .list()
          .map((file) => decodeFileName(file.name))
          .filter((key) => key.startsWith(prefix))
      ),
  };
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export function createAttachmentStorage(): AttachmentStorage {
  const directory = openDirectory('attachments');
  return {
    saveAttachment: async (key, { uri }) =>
      new File(uri).copy(getFile(directory, key), { overwrite: true }),
    async getAttachmentUri(key) {
      const file = getFile(directory, key);
      return file.exists ? file.uri : null;
    },
    deleteAttachment: async (key) => deleteFile(getFile(directory, key)),
  };
}

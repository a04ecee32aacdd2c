import type { KeyValueStorage } from '@/core/adapters/storage';
import type { Unsubscribe } from '@/core/adapters/system';

import { FixBuffer, listBufferedTrainIds } from './fix-buffer';
import type { FixRepository } from './fix-repository';
import { uploadBuffer } from './upload-buffer';

interface FormerTrainOptions {
  readonly ownTrainId: string | undefined;
  readonly fileStorage: KeyValueStorage;
  readonly repository: FixRepository;
  readonly onStorageFailure: () => void;
}

/**
 * On each connection, uploads the fixes that this device buffered for other
 * trains. Those that the server refuses stay for the next driver of their train.
 */
export function startFormerTrainUploads({
  ownTrainId,
  fileStorage,
  repository,
  onStorageFailure,
}: FormerTrainOptions): Unsubscribe {
  let isStopped = false;

  async function uploadBuffers(): Promise<void> {
    for (const trainId of await listBufferedTrainIds(fileStorage)) {
      if (trainId === ownTrainId) continue;
      const buffer = new FixBuffer(fileStorage, trainId);
      await uploadBuffer({ trainId, repository, buffer }, () => isStopped);
    }
  }

  const requestUploads = (): void =>
    void uploadBuffers().catch(onStorageFailure);
  const stopWatching = repository.watchConnected(requestUploads);
  if (repository.isConnected()) requestUploads();
  return () => {
    isStopped = true;
    stopWatching();
  };
}

import type { FixBuffer } from './fix-buffer';
import type { FixRepository } from './fix-repository';

export interface BufferUpload {
  readonly trainId: string;
  readonly repository: FixRepository;
  readonly buffer: FixBuffer;
}

/** Uploads and deletes each chunk, oldest first, until one fails or `isStopped`. */
export async function uploadBuffer(
  { trainId, repository, buffer }: BufferUpload,
  isStopped: () => boolean
): Promise<void> {
  while (!isStopped()) {
    const chunk = await buffer.readOldestChunk();
    if (!chunk) return;
    const result = await repository.uploadBacklog({
      trainId,
      fixes: chunk.readings,
    });
    // After a stop, the next uploader of this train owns the files.
    if (result.isErr() || isStopped()) return;
    await buffer.deleteChunk(chunk);
  }
}

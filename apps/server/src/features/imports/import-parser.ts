import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { Injectable } from '@nestjs/common';
import type { ImportPreview } from '@railhead/contracts';

import { TooLargeError } from '../../core/errors/request-error.ts';
import { TaskQueue } from '../../core/queues/task-queue.ts';
import type { ImportJob } from './parsing/create-preview.ts';
import type { WorkerReply } from './parsing/import-worker.ts';

const WORKER_URL = new URL('./parsing/import-worker.js', import.meta.url);
const MAX_HEAP_SIZE_MB = 1024;
const TIMEOUT_MS = 60_000;
const EXHAUSTION_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

function isExhaustionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    EXHAUSTION_CODES.includes(String(error.code))
  );
}

async function runWorker(job: ImportJob): Promise<WorkerReply> {
  const worker = new Worker(WORKER_URL, {
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_SIZE_MB },
  });
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const [reply] = await once(worker, 'message', { signal });
    return reply;
  } catch (error) {
    if (!isExhaustionError(error)) throw error;
    throw new TooLargeError(
      'The file is too complex to read. Save only the table, as CSV.'
    );
  } finally {
    await worker.terminate();
  }
}

/** Parses each file in a worker thread, so that the event loop keeps serving fixes. */
@Injectable()
export class ImportParser {
  private readonly queue = new TaskQueue({
    concurrency: 2,
    maxPendingCount: 20,
  });

  async parseFile(job: ImportJob): Promise<ImportPreview> {
    const reply = await this.queue.runTask(() => runWorker(job));
    if ('limitMessage' in reply) throw new TooLargeError(reply.limitMessage);
    return reply.preview;
  }
}

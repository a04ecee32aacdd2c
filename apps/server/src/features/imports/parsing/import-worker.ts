// Entry point of the worker thread that parses one uploaded file.
import { parentPort, workerData } from 'node:worker_threads';

import type { ImportPreview } from '@railhead/contracts';

import { createPreview, type ImportJob } from './create-preview.ts';
import { FileLimitError } from './file-errors.ts';

export type WorkerReply =
  { readonly preview: ImportPreview } | { readonly limitMessage: string };

async function runJob(job: ImportJob): Promise<WorkerReply> {
  try {
    return { preview: await createPreview(job) };
  } catch (error) {
    if (error instanceof FileLimitError) return { limitMessage: error.message };
    throw error;
  }
}

parentPort?.postMessage(await runJob(workerData));

import type { Seal } from '@railhead/contracts';

import type { LocalFile } from '@/core/adapters/files';
import type { AppResult } from '@/core/errors/app-error';

export interface SealRepository {
  /** Null until a seal has been uploaded. */
  getSeal(): AppResult<Seal | null>;
  uploadSeal(image: LocalFile, idempotencyKey: string): AppResult<Seal>;
}

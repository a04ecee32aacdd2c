import { currentSealSchema, type Seal, sealSchema } from '@railhead/contracts';

import type { LocalFile, UploadEncoder } from '@/core/adapters/files';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { SealRepository } from '../domain/seal-repository';
import { encodeUpload } from './encode-upload';

export class HttpSealRepository implements SealRepository {
  constructor(
    private readonly api: ApiClient,
    private readonly encoder: UploadEncoder
  ) {}

  getSeal(): AppResult<Seal | null> {
    return this.api.getJson('/seal', currentSealSchema).map(({ seal }) => seal);
  }

  uploadSeal(image: LocalFile, idempotencyKey: string): AppResult<Seal> {
    return encodeUpload(this.encoder, image).andThen((body) =>
      this.api.sendRequest({
        method: 'PUT',
        path: '/seal',
        body,
        idempotencyKey,
        timeout: TRANSFER_TIMEOUT_MS,
        responseSchema: sealSchema,
      })
    );
  }
}

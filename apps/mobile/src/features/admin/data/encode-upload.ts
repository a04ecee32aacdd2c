import { ResultAsync } from 'neverthrow';

import type { LocalFile, UploadEncoder } from '@/core/adapters/files';
import { AppError, type AppResult } from '@/core/errors/app-error';
import { formatMessage } from '@/core/i18n/format-message';

export function encodeUpload(
  encoder: UploadEncoder,
  file: LocalFile
): AppResult<FormData> {
  return ResultAsync.fromPromise(
    encoder.createFormData(file),
    () => new AppError(formatMessage('admin.fileUnreadable'))
  );
}

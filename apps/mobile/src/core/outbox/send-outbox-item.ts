import { errAsync, ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { AttachmentStorage, UploadEncoder } from '../adapters/files';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../api/api-client';
import type { AppResult } from '../errors/app-error';
import { formatMessage } from '../i18n/format-message';
import type { OutboxItem } from './outbox-item';
import { UnsendableItemError } from './retry-policy';

/** Excludes the HTML page that a captive portal returns with status 200. */
const responseSchema = z.looseObject({});

export interface SendOptions {
  readonly user: { readonly lineId: string | null };
  readonly api: ApiClient;
  readonly attachmentStorage: AttachmentStorage;
  readonly uploadEncoder: UploadEncoder;
}

async function encodeAttachment(
  { id, attachment }: OutboxItem,
  { attachmentStorage, uploadEncoder }: SendOptions
): Promise<FormData> {
  const uri = await attachmentStorage.getAttachmentUri(id);
  if (!attachment || uri === null)
    throw new Error(`Outbox item ${id} has no stored attachment`);
  return uploadEncoder.createFormData({ ...attachment, uri });
}

/** Makes one attempt, and yields the body of the response. */
export function sendOutboxItem(
  item: OutboxItem,
  options: SendOptions
): AppResult<object> {
  // The server takes the line from the user, and would apply the chainage to the new one.
  if (item.lineId !== options.user.lineId) {
    return errAsync(
      new UnsendableItemError(formatMessage('outbox.error.otherLine'))
    );
  }

  const request = { ...item.request, idempotencyKey: item.id, responseSchema };
  if (!item.attachment) return options.api.sendRequest(request);
  return ResultAsync.fromPromise(
    encodeAttachment(item, options),
    () => new UnsendableItemError(formatMessage('outbox.error.fileMissing'))
  ).andThen((body) =>
    options.api.sendRequest({ ...request, body, timeout: TRANSFER_TIMEOUT_MS })
  );
}

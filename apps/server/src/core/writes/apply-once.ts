import { ALREADY_APPLIED_CODE } from '@railhead/contracts';

import { InvalidStateError } from '../errors/request-error.ts';
import type { Idempotency } from './write-request.ts';
import type { WriteTransaction } from './write-transaction.ts';

interface StoredResponse<Result> {
  readonly requestHash: string;
  readonly response: Result;
  readonly isExpired: boolean;
}

function replayResponse<Result>(
  stored: StoredResponse<Result>,
  requestHash: string
): Result {
  if (stored.requestHash !== requestHash) {
    throw new InvalidStateError(
      'idempotency_key_reused',
      'This was already sent with different content.'
    );
  }
  if (stored.isExpired) {
    throw new InvalidStateError(
      ALREADY_APPLIED_CODE,
      'This was already sent and saved.'
    );
  }
  return stored.response;
}

/** Runs `applyChange`, or returns its stored result if the key was seen before. */
export async function applyOnce<Result>(
  { manager, now }: WriteTransaction,
  idempotency: Idempotency | undefined,
  applyChange: () => Promise<Result>
): Promise<Result> {
  if (!idempotency) return applyChange();
  const { userId, key, requestHash } = idempotency;

  const [stored] = await manager.query<StoredResponse<Result>[]>(
    `SELECT request_hash AS "requestHash", response, response IS NULL AS "isExpired"
     FROM idempotency_record WHERE user_id = $1 AND key = $2`,
    [userId, key]
  );
  if (stored) return replayResponse(stored, requestHash);

  const result = await applyChange();
  await manager.query(
    `INSERT INTO idempotency_record (user_id, key, request_hash, response, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [userId, key, requestHash, JSON.stringify(result ?? null), now]
  );
  return result;
}

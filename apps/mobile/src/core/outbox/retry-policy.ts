import { ALREADY_APPLIED_CODE } from '@railhead/contracts';
import { MS_PER_SECOND } from '@railhead/domain';
import { HttpStatusCode } from 'axios';

import {
  ApiError,
  AppError,
  NetworkError,
  UnexpectedResponseError,
} from '../errors/app-error';

const INITIAL_RETRY_DELAY_MS = MS_PER_SECOND;
/** No reconnect announces the end of a database outage, so this bounds the recovery. */
const MAX_RETRY_DELAY_MS = 8 * MS_PER_SECOND;

/** The number of faults after which an item is flagged and lets unrelated items pass. */
export const FAULT_COUNT_THRESHOLD = 3;

const TRANSIENT_STATUSES: readonly number[] = [
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];

/**
 * - `transient`: any other item would fail too.
 * - `fault`: the cause may be specific to this item, and may pass.
 * - `rejection`: repeating the request cannot succeed.
 * - `already-applied`: an earlier attempt succeeded.
 */
type FailureKind =
  'already-applied' | 'transient' | 'fault' | 'unauthorized' | 'rejection';

/** The device itself determined that an item cannot be sent. */
export class UnsendableItemError extends AppError {}

export function classifyFailure(error: AppError): FailureKind {
  if (error instanceof NetworkError) return 'transient';
  if (error instanceof UnsendableItemError) return 'rejection';

  const hasResponse =
    error instanceof ApiError || error instanceof UnexpectedResponseError;
  if (hasResponse && TRANSIENT_STATUSES.includes(error.status))
    return 'transient';
  // A 4xx page from a proxy or a captive portal is not the server's decision.
  if (!(error instanceof ApiError)) return 'fault';
  if (error.code === ALREADY_APPLIED_CODE) return 'already-applied';
  if (error.status === HttpStatusCode.Unauthorized) return 'unauthorized';
  return error.status < HttpStatusCode.InternalServerError
    ? 'rejection'
    : 'fault';
}

export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS
  );
}

import type { ErrorResponse, FieldError } from '@railhead/contracts';
import type { ResultAsync } from 'neverthrow';

import { formatMessage } from '../i18n/format-message';

/** An expected failure. `message` is fit to show to the user. */
export class AppError extends Error {}

/** No response arrived, so a write may or may not have been applied. */
export class NetworkError extends AppError {
  constructor() {
    super(formatMessage('error.network'));
  }
}

/** A response outside the API contract, such as a proxy's error page or a captive portal. */
export class UnexpectedResponseError extends AppError {
  readonly status: number;

  constructor(status: number) {
    super(formatMessage('error.unexpectedResponse'));
    this.status = status;
  }
}

/** The server refused the request or failed to complete it. */
export class ApiError extends AppError {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: readonly FieldError[];

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? [];
  }
}

export type AppResult<Value> = ResultAsync<Value, AppError>;

import { HttpStatus } from '@nestjs/common';
import type { ErrorResponse, FieldError } from '@railhead/contracts';

/** A refused request or event. Its message is shown to the user. */
export class RequestError extends Error {
  constructor(
    readonly status: HttpStatus,
    readonly body: ErrorResponse
  ) {
    super(body.message);
  }
}

export class UnauthorizedError extends RequestError {
  constructor(code: string, message: string) {
    super(HttpStatus.UNAUTHORIZED, { code, message });
  }
}

export class ForbiddenError extends RequestError {
  constructor(message = 'Your role does not allow this.') {
    super(HttpStatus.FORBIDDEN, { code: 'forbidden', message });
  }
}

export class NotFoundError extends RequestError {
  /** @param recordName The user's word for the record, such as `order`. */
  constructor(recordName: string) {
    super(HttpStatus.NOT_FOUND, {
      code: 'not_found',
      message: `This ${recordName} was not found.`,
    });
  }
}

/** The request is valid, but the stored state does not allow it. */
export class InvalidStateError extends RequestError {
  constructor(code: string, message: string) {
    super(HttpStatus.CONFLICT, { code, message });
  }
}

export class TooLargeError extends RequestError {
  constructor(message: string) {
    super(HttpStatus.PAYLOAD_TOO_LARGE, { code: 'too_large', message });
  }
}

export class ValidationError extends RequestError {
  constructor(message: string, fieldErrors?: FieldError[]) {
    super(HttpStatus.UNPROCESSABLE_ENTITY, {
      code: 'invalid_input',
      message,
      fieldErrors,
    });
  }
}

/** A {@link ValidationError} that a form shows beside the field at `path`. */
export class InvalidFieldError extends ValidationError {
  constructor(path: string, message: string) {
    super(message, [{ path, message }]);
  }
}

export class RateLimitError extends RequestError {
  constructor(message = 'Too many requests. Wait a minute and try again.') {
    super(HttpStatus.TOO_MANY_REQUESTS, { code: 'rate_limited', message });
  }
}

export class ServerBusyError extends RateLimitError {
  constructor() {
    super('The server is busy. Try again shortly.');
  }
}

export class UnavailableError extends RequestError {
  constructor(message: string) {
    super(HttpStatus.SERVICE_UNAVAILABLE, { code: 'unavailable', message });
  }
}

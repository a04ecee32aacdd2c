import { HttpException, HttpStatus, Logger } from '@nestjs/common';

import {
  NotFoundError,
  RequestError,
  TooLargeError,
  UnavailableError,
  ValidationError,
} from './request-error.ts';

const logger = new Logger('RequestError');

const SOCKET_ERROR_CODE =
  /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
/** A lost connection, a deadlock, exhausted resources, a shutdown or a timeout. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25P03)/;
/** node-postgres reports these connection failures without a code. */
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|not queryable|trying to connect|already released/;

function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODE.test(code) ||
    TRANSIENT_SQLSTATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** The status that Nest or an Express middleware attached to `error`. */
function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  if (error instanceof Error && 'status' in error) return Number(error.status);
  return HttpStatus.INTERNAL_SERVER_ERROR;
}

/** Converts any thrown value to a response, and logs it if it is a server fault. */
export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;

  const status = getHttpStatus(error);
  if (status === HttpStatus.NOT_FOUND) return new NotFoundError('address');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE)
    return new TooLargeError('The request or file is too large.');
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ValidationError(
      'The request is malformed: its address, JSON or form data could not be read.'
    );
  }

  logger.error({ err: error }, 'Request failed');
  if (isTransientDatabaseError(error))
    return new UnavailableError(
      'The database is not available. Try again shortly.'
    );
  return new RequestError(HttpStatus.INTERNAL_SERVER_ERROR, {
    code: 'internal_error',
    message: 'The server could not complete this. Try again.',
  });
}

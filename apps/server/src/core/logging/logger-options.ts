import type { Params } from 'nestjs-pino';
import type {
  SerializedError,
  SerializedRequest,
  SerializedResponse,
} from 'pino';

import type { ServerConfig } from '../config/server-config.ts';

/** A query string, or the secret part of an order verification address. */
const PRIVATE_URL_SUFFIX = /\?.*|(?<=order-verifications\/).*/;

/** Logs listed fields only: headers, bodies and SQL parameters hold tokens and contact data. */
export function createLoggerOptions(config: ServerConfig): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({
          id,
          method,
          path: url.replace(PRIVATE_URL_SUFFIX, ''),
        }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
        err: ({ type, message, stack }: SerializedError) => ({
          type,
          message,
          stack,
        }),
      },
    },
  };
}

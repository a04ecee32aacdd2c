import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
} from '@nestjs/common';
import { isFunction } from 'es-toolkit';
import type { Response } from 'express';

import { toRequestError } from './to-request-error.ts';

/** Answers a failed request, or acknowledges a failed socket event. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = toRequestError(error);
    if (host.getType() === 'ws') {
      const acknowledgeEvent = host.getArgs<unknown[]>().find(isFunction);
      acknowledgeEvent?.({ ok: false, ...body });
    } else {
      host
        .switchToHttp()
        .getResponse<Response>()
        .status(status)
        .type('json')
        .json(body);
    }
  }
}

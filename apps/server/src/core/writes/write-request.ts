import { createHash } from 'node:crypto';

import { createParamDecorator } from '@nestjs/common';
import { isPlainObject, pick } from 'es-toolkit';

import type {
  Actor,
  AuthenticatedRequest,
  LineActor,
} from '../access/actor.ts';
import { ValidationError } from '../errors/request-error.ts';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

export interface Idempotency {
  readonly userId: string;
  readonly key: string;
  readonly requestHash: string;
}

/** The origin of a write. `actor` is null when a scheduled task writes. */
export interface WriteRequest<Writer extends Actor | null = Actor> {
  readonly actor: Writer;
  readonly idempotency?: Idempotency;
}

export type LineWriteRequest = WriteRequest<LineActor>;

/** Sorts the keys, because a retry may serialize the same fields in another order. */
function serializeBody(body: unknown): string {
  try {
    return JSON.stringify(body ?? null, (_key, value: unknown) =>
      isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value
    );
  } catch {
    throw new ValidationError('The request body is nested too deeply.');
  }
}

function hashRequest(request: AuthenticatedRequest): string {
  return createHash('sha256')
    .update(`${request.method} ${request.originalUrl}\n`)
    .update(serializeBody(request.body))
    .update(request.file?.buffer ?? '')
    .digest('hex');
}

export const CurrentWrite = createParamDecorator(
  (_data, context): WriteRequest => {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const { actor } = request;
    const key = request.get('Idempotency-Key');
    if (!key) return { actor };
    if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
      throw new ValidationError(
        `Idempotency-Key exceeds ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`
      );
    }
    return {
      actor,
      idempotency: { userId: actor.id, key, requestHash: hashRequest(request) },
    };
  }
);

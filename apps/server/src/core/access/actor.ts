import { createParamDecorator } from '@nestjs/common';
import type { Role } from '@railhead/contracts';
import type { Request } from 'express';

import { NotFoundError } from '../errors/request-error.ts';

/** The signed-in user behind a request or socket. */
export interface Actor {
  readonly id: string;
  readonly sessionId: string;
  readonly name: string;
  readonly role: Role | null;
  readonly lineId: string | null;
  readonly unitId: string | null;
}

/** The actor of a route that excludes administrators: every other role has a line. */
export interface LineActor extends Actor {
  readonly role: Exclude<Role, 'admin'>;
  readonly lineId: string;
}

export interface AuthenticatedRequest extends Request {
  actor: Actor;
}

export const CurrentActor = createParamDecorator(
  (_data, context): Actor =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor
);

/** Confines every role except the administrator to its own line. */
export function assertLineAccess(actor: Actor, lineId: string): void {
  if (actor.role !== 'admin' && actor.lineId !== lineId) {
    throw new NotFoundError('line');
  }
}

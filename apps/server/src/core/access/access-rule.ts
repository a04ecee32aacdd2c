import { applyDecorators, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Role } from '@railhead/contracts';

import { ForbiddenError } from '../errors/request-error.ts';
import type { Actor } from './actor.ts';

type AccessRule = 'public' | 'signed-in' | readonly Role[];

const AccessMetadata = Reflector.createDecorator<AccessRule>();
const reflector = new Reflector();

function declareAccess(rule: AccessRule): MethodDecorator {
  return applyDecorators(AccessMetadata(rule), ApiExtension('x-access', rule));
}

export function AllowPublic(): MethodDecorator {
  return declareAccess('public');
}

/** Admits every signed-in user, including one without a role. */
export function AllowSignedIn(): MethodDecorator {
  return applyDecorators(declareAccess('signed-in'), ApiBearerAuth());
}

export function AllowRoles(...roles: readonly Role[]): MethodDecorator {
  return applyDecorators(declareAccess(roles), ApiBearerAuth());
}

/** A handler that declares no rule admits nobody. */
export function getAccessRule(context: ExecutionContext): AccessRule {
  return reflector.get(AccessMetadata, context.getHandler()) ?? [];
}

export function assertAccess(rule: AccessRule, actor: Actor): void {
  if (rule === 'public' || rule === 'signed-in') return;
  if (actor.role === null || !rule.includes(actor.role)) {
    throw new ForbiddenError();
  }
}

import { applyDecorators, UseFilters } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';

import { ErrorFilter } from '../errors/error.filter.ts';

/** A gateway with event handlers. Nest does not apply global exception filters to gateways. */
export function EventGateway(): ClassDecorator {
  return applyDecorators(WebSocketGateway(), UseFilters(new ErrorFilter()));
}

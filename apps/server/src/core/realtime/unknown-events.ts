import { isFunction } from 'es-toolkit';

import { NotFoundError } from '../errors/request-error.ts';
import type { ActorSocket } from './socket-types.ts';

/** Acknowledges events without a handler, which Socket.IO leaves unanswered. */
export function refuseUnknownEvents(socket: ActorSocket): void {
  socket.onAny((name: string, ...eventArguments: unknown[]) => {
    if (socket.listenerCount(name) > 0) return;
    const acknowledgeEvent = eventArguments.find(isFunction);
    acknowledgeEvent?.({ ok: false, ...new NotFoundError('event').body });
  });
}

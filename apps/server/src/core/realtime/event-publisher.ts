import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { ServerEvents } from '@railhead/contracts';

import type { RealtimeServer } from './socket-types.ts';

/** Emits at once. A write uses `LineTransaction.publishEvent`, which waits for the commit. */
@WebSocketGateway()
export class EventPublisher {
  @WebSocketServer()
  private readonly server: RealtimeServer;

  emitEvent<Name extends keyof ServerEvents>(
    rooms: readonly string[],
    name: Name,
    payload: ServerEvents[Name]
  ): void {
    // Socket.IO broadcasts to every socket when the room list is empty.
    if (rooms.length === 0) return;
    this.server.to([...rooms]).emit<string>(name, payload);
  }

  disconnectRoom(room: string): void {
    this.server.in(room).disconnectSockets(true);
  }
}

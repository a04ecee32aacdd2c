import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { HEARTBEAT_INTERVAL_MS } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { getLineRoom } from '../../core/realtime/rooms.ts';
import type { RealtimeServer } from '../../core/realtime/socket-types.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';

/**
 * Most clients load the snapshot after a heartbeat, so they do not all get it at
 * once. The interval and the spread together stay within the 15 s recovery limit.
 */
const MAX_SPREAD_MS = 4000;
const MAX_SPACING_MS = 20;

/** Reports each line's revision, so that a client notices an event that it missed. */
@WebSocketGateway()
export class HeartbeatGateway implements OnGatewayInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler
  ) {}

  afterInit(server: RealtimeServer): void {
    this.scheduler.scheduleTask('heartbeat', HEARTBEAT_INTERVAL_MS, () =>
      this.sendHeartbeats(server)
    );
  }

  private async sendHeartbeats(server: RealtimeServer): Promise<void> {
    const lineStates = await this.manager.find(LineStateEntity);
    for (const { lineId, revision } of lineStates) {
      // Each instance serves its own sockets, so heartbeats do not depend on Redis.
      const sockets = await server.local.in(getLineRoom(lineId)).fetchSockets();
      const spacingMs = Math.min(
        MAX_SPACING_MS,
        MAX_SPREAD_MS / sockets.length
      );
      for (const [index, socket] of sockets.entries()) {
        // This paces the network and decides no rule, so it does not use `Clock`.
        setTimeout(() => {
          const serverTime = toIsoInstant(this.clock.getNowMs());
          socket.emit('heartbeat', { revision, serverTime });
        }, index * spacingMs).unref();
      }
    }
  }
}

import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { HEARTBEAT_INTERVAL_MS } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { getLineRoom } from '../../core/realtime/rooms.ts';
import type { RealtimeServer } from '../../core/realtime/socket-types.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';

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
    const serverTime = toIsoInstant(this.clock.getNowMs());
    for (const { lineId, revision } of lineStates) {
      // Each instance serves its own sockets, so heartbeats do not depend on Redis.
      server.local
        .to(getLineRoom(lineId))
        .emit('heartbeat', { revision, serverTime });
    }
  }
}

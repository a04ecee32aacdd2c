import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
} from '@nestjs/websockets';
import {
  type Acknowledgement,
  type ZoneDelivered,
  zoneDeliveredSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import type { LineActor } from '../../core/access/actor.ts';
import { RequestRateLimiter } from '../../core/access/request-rate-limiter.ts';
import { EventGateway } from '../../core/realtime/event-gateway.ts';
import type { ActorSocket } from '../../core/realtime/socket-types.ts';
import { ZoneDeliveriesService } from './zone-deliveries.service.ts';

@EventGateway()
export class ZonesGateway {
  constructor(
    private readonly deliveries: ZoneDeliveriesService,
    private readonly rateLimiter: RequestRateLimiter
  ) {}

  @SubscribeMessage('zone:delivered')
  @AllowRoles('driver')
  async recordDelivery(
    @ConnectedSocket() socket: ActorSocket<LineActor>,
    @MessageBody({ schema: zoneDeliveredSchema }) delivery: ZoneDelivered
  ): Promise<Acknowledgement> {
    const { actor } = socket.data;
    await this.rateLimiter.consumeUserQuota(actor.id);
    await this.deliveries.recordDelivery(actor, delivery);
    return { ok: true };
  }
}

import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
} from '@nestjs/websockets';
import {
  type Acknowledgement,
  type CreateReceipt,
  type OrderReference,
  orderReferenceSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import type { LineActor } from '../../core/access/actor.ts';
import { RequestRateLimiter } from '../../core/access/request-rate-limiter.ts';
import { EventGateway } from '../../core/realtime/event-gateway.ts';
import type { ActorSocket } from '../../core/realtime/socket-types.ts';
import { ReceiptsService } from './receipts.service.ts';

@EventGateway()
export class ReceiptsGateway {
  constructor(
    private readonly receipts: ReceiptsService,
    private readonly rateLimiter: RequestRateLimiter
  ) {}

  @SubscribeMessage('order:delivered')
  @AllowRoles('driver')
  handleDelivery(
    @ConnectedSocket() socket: ActorSocket<LineActor>,
    @MessageBody({ schema: orderReferenceSchema }) { orderId }: OrderReference
  ): Promise<Acknowledgement> {
    return this.recordStatus(socket.data.actor, orderId, 'delivered');
  }

  @SubscribeMessage('order:confirm')
  @AllowRoles('driver')
  handleConfirmation(
    @ConnectedSocket() socket: ActorSocket<LineActor>,
    @MessageBody({ schema: orderReferenceSchema }) { orderId }: OrderReference
  ): Promise<Acknowledgement> {
    return this.recordStatus(socket.data.actor, orderId, 'confirmed');
  }

  private async recordStatus(
    actor: LineActor,
    orderId: string,
    status: CreateReceipt['status']
  ): Promise<Acknowledgement> {
    await this.rateLimiter.consumeUserQuota(actor.id);
    await this.receipts.enqueueReport({ driver: actor, orderId, status });
    return { ok: true };
  }
}

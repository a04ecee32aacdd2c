import { Inject } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
} from '@nestjs/websockets';
import {
  type Acknowledgement,
  type FixEvent,
  fixEventSchema,
  type FixOutcome,
} from '@railhead/contracts';
import { invariant } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { AllowRoles } from '../../core/access/access-rule.ts';
import type { LineActor } from '../../core/access/actor.ts';
import {
  SERVER_CONFIG,
  type ServerConfig,
} from '../../core/config/server-config.ts';
import { RateLimitError } from '../../core/errors/request-error.ts';
import { EventGateway } from '../../core/realtime/event-gateway.ts';
import type { ActorSocket } from '../../core/realtime/socket-types.ts';
import { FixIngestService } from './fix-ingest.service.ts';

@EventGateway()
export class FixGateway {
  private readonly rateLimiter: RateLimiterMemory;

  constructor(
    @Inject(SERVER_CONFIG) config: ServerConfig,
    private readonly ingest: FixIngestService
  ) {
    this.rateLimiter = new RateLimiterMemory({
      points: config.FIX_RATE_LIMIT_PER_SECOND,
      duration: 1,
    });
  }

  @SubscribeMessage('fix')
  @AllowRoles('driver')
  async receiveFix(
    @ConnectedSocket() socket: ActorSocket<LineActor>,
    @MessageBody({ schema: fixEventSchema }) fix: FixEvent
  ): Promise<Acknowledgement<FixOutcome>> {
    const { actor } = socket.data;
    // A driver has one train. Keyed by `trainId`, another driver could use up its quota.
    await this.rateLimiter.consume(actor.id).catch(() => {
      throw new RateLimitError('This train is sending positions too quickly.');
    });

    const [outcome] = await this.ingest.ingestFixes({
      actor,
      trainId: fix.trainId,
      readings: [fix],
    });
    invariant(outcome, 'ingestFixes returned no outcome for readings[0]');
    return { ok: true, ...outcome };
  }
}

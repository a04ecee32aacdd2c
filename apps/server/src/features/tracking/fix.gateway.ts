import { Inject } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import {
  type Acknowledgement,
  fixEventSchema,
  type FixOutcome,
} from '@railhead/contracts';
import { invariant, isFunction } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { assertAccess } from '../../core/access/access-rule.ts';
import type { LineActor } from '../../core/access/actor.ts';
import {
  SERVER_CONFIG,
  type ServerConfig,
} from '../../core/config/server-config.ts';
import { RateLimitError } from '../../core/errors/request-error.ts';
import { toRequestError } from '../../core/errors/to-request-error.ts';
import { parseInput } from '../../core/errors/validation.pipe.ts';
import type { ActorSocket } from '../../core/realtime/socket-types.ts';
import { FixIngestService } from './fix-ingest.service.ts';

/**
 * Listens on the socket itself, because the pipeline of `@SubscribeMessage` is a
 * fifth of the cost of a fix. No guard, pipe or filter applies here.
 */
@WebSocketGateway()
export class FixGateway implements OnGatewayConnection {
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

  handleConnection(socket: ActorSocket<LineActor>): void {
    socket.on('fix', async (...eventArguments: unknown[]) => {
      const reply = await this.receiveFix(
        socket.data.actor,
        eventArguments[0]
      ).catch((error: unknown) => ({
        ok: false,
        ...toRequestError(error).body,
      }));
      eventArguments.find(isFunction)?.(reply);
    });
  }

  private async receiveFix(
    actor: LineActor,
    payload: unknown
  ): Promise<Acknowledgement<FixOutcome>> {
    assertAccess(['driver'], actor);
    const fix = parseInput(fixEventSchema, payload);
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

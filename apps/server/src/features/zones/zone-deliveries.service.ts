import { Injectable } from '@nestjs/common';
import type { ProtectionZone, ZoneDelivered } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import { InvalidFieldError } from '../../core/errors/request-error.ts';
import { SessionEntity } from '../accounts/account.entities.ts';
import { ZoneDeliveryEntity } from './zone.entities.ts';
import { getZone } from './zone-queries.ts';

@Injectable()
export class ZoneDeliveriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock
  ) {}

  /**
   * Bypasses the line lock and the revision: every terminal replies to a new
   * zone at once, and those inserts must not delay the fixes.
   */
  async recordDelivery(
    actor: LineActor,
    { zoneId, version }: ZoneDelivered
  ): Promise<void> {
    const zone = await getZone(this.manager, actor.lineId, zoneId);
    if (version > zone.version) {
      throw new InvalidFieldError('version', 'The zone has no such version.');
    }
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(ZoneDeliveryEntity)
      .values({
        zoneId,
        version,
        sessionId: actor.sessionId,
        deliveredAt: toIsoInstant(this.clock.getNowMs()),
      })
      .orIgnore()
      .execute();
  }

  /** The drivers whose current terminal has stored the current version of `zone`. */
  async listRecipientUserIds(zone: ProtectionZone): Promise<string[]> {
    const sessions = await this.manager
      .createQueryBuilder(SessionEntity, 'session')
      .innerJoin(
        ZoneDeliveryEntity,
        'delivery',
        'delivery.sessionId = session.id'
      )
      .where('delivery.zoneId = :zoneId', { zoneId: zone.id })
      .andWhere('delivery.version = :version', { version: zone.version })
      .andWhere('session.endReason IS NULL')
      .getMany();
    return sessions.map((session) => session.userId);
  }
}

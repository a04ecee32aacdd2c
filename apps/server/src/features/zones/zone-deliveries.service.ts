import { Injectable } from '@nestjs/common';
import type { ProtectionZone, ZoneDelivered } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import { Any, EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import {
  InvalidFieldError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import { BatchQueue } from '../../core/queues/batch-queue.ts';
import { SessionEntity } from '../accounts/account.entities.ts';
import { ProtectionZoneEntity, ZoneDeliveryEntity } from './zone.entities.ts';

const MAX_PENDING_REPORT_COUNT = 2000;

interface DeliveryReport extends ZoneDelivered {
  readonly actor: LineActor;
}

function findReportError(
  { actor, zoneId, version }: DeliveryReport,
  zones: readonly ProtectionZone[]
): Error | null {
  const zone = zones.find(
    ({ id, lineId }) => id === zoneId && lineId === actor.lineId
  );
  if (!zone) return new NotFoundError('zone');
  if (version > zone.version)
    return new InvalidFieldError('version', 'The zone has no such version.');
  return null;
}

@Injectable()
export class ZoneDeliveriesService {
  private readonly queue = new BatchQueue<DeliveryReport, null>(
    (takeReports) => this.insertDeliveries(takeReports()),
    MAX_PENDING_REPORT_COUNT
  );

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
    delivery: ZoneDelivered
  ): Promise<void> {
    await this.queue.enqueueItem({ ...delivery, actor });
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

  private async insertDeliveries(
    reports: readonly DeliveryReport[]
  ): Promise<(Error | null)[]> {
    const zones = await this.manager.findBy(ProtectionZoneEntity, {
      id: Any(reports.map(({ zoneId }) => zoneId)),
    });
    const errors = reports.map((report) => findReportError(report, zones));
    const deliveredAt = toIsoInstant(this.clock.getNowMs());
    const deliveries = reports
      .filter((_report, index) => !errors[index])
      .map(({ actor: { sessionId }, zoneId, version }) => ({
        zoneId,
        version,
        sessionId,
        deliveredAt,
      }));
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(ZoneDeliveryEntity)
      .values(deliveries)
      .orIgnore()
      .execute();
    return errors;
  }
}

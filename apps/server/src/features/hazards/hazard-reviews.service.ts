import { Injectable } from '@nestjs/common';
import type { CloseHazard, ConfirmZone, Hazard } from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';

import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { liftZone } from '../zones/zone-writes.ts';
import { HazardEntity } from './hazard.entities.ts';
import { getHazard } from './hazard-queries.ts';
import { HazardZonesService } from './hazard-zones.service.ts';
import { recordHazardChange } from './record-hazard-change.ts';

/** The decisions of a dispatcher on a reported hazard. */
@Injectable()
export class HazardReviewsService {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly zones: HazardZonesService
  ) {}

  raiseRisk(request: LineWriteRequest, id: string): Promise<Hazard> {
    return this.changeUnresolvedHazard(
      request,
      id,
      async (transaction, hazard) => {
        if (hazard.risk === 'high') return;
        await transaction.manager.update(HazardEntity, id, {
          risk: 'high',
          status: 'zoned',
        });
        await recordHazardChange(transaction, id, {
          action: 'hazard.raised',
          summary: `Raised the hazard at ${formatChainage(hazard.km)} from ${hazard.risk} to high risk`,
        });
        await this.zones.protectHazard(transaction, hazard);
      }
    );
  }

  confirmZone(
    request: LineWriteRequest,
    id: string,
    input: ConfirmZone
  ): Promise<Hazard> {
    return this.changeUnresolvedHazard(request, id, (transaction, hazard) =>
      this.zones.reviewZone(transaction, hazard, input)
    );
  }

  closeHazard(
    request: LineWriteRequest,
    id: string,
    { note }: CloseHazard
  ): Promise<Hazard> {
    return this.changeUnresolvedHazard(
      request,
      id,
      async (transaction, hazard) => {
        await transaction.manager.update(HazardEntity, id, {
          status: 'closed',
          closedAt: transaction.now,
          closedByName: request.actor.name,
          closeNote: note || null,
        });
        const summary = `Closed the hazard at ${formatChainage(hazard.km)}`;
        await recordHazardChange(transaction, id, {
          action: 'hazard.closed',
          summary: note ? `${summary}: ${note}` : summary,
        });
        if (hazard.zone) await liftZone(transaction, hazard.zone);
      }
    );
  }

  private changeUnresolvedHazard(
    request: LineWriteRequest,
    id: string,
    applyChange: (transaction: LineTransaction, hazard: Hazard) => Promise<void>
  ): Promise<Hazard> {
    const { lineId } = request.actor;
    return this.writeRunner.runLineWrite(
      request,
      lineId,
      async (transaction) => {
        const hazard = await getHazard(transaction.manager, lineId, id);
        if (hazard.status === 'closed') {
          throw new InvalidStateError(
            'hazard_closed',
            'This hazard is already closed.'
          );
        }
        await applyChange(transaction, hazard);
        return getHazard(transaction.manager, lineId, id);
      }
    );
  }
}

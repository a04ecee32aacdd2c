import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { CreateHazard, Hazard } from '@railhead/contracts';
import {
  findHazardChainageError,
  formatChainage,
  toIsoInstant,
} from '@railhead/domain';

import type { LineActor } from '../../core/access/actor.ts';
import {
  InvalidFieldError,
  InvalidStateError,
} from '../../core/errors/request-error.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineReader } from '../lines/line-reader.ts';
import { HazardEntity } from './hazard.entities.ts';
import { getHazard } from './hazard-queries.ts';
import { HazardZonesService } from './hazard-zones.service.ts';
import { recordHazardChange } from './record-hazard-change.ts';

type HazardReport = CreateHazard & { readonly id: string };

function assertSameReport(
  stored: HazardEntity,
  reporter: LineActor,
  report: HazardReport
): void {
  const isSameReport =
    stored.lineId === reporter.lineId &&
    stored.reporterId === reporter.id &&
    stored.km === report.km &&
    stored.track === report.track &&
    stored.reportedRisk === report.risk &&
    stored.description === report.description;
  if (!isSameReport) {
    throw new InvalidStateError(
      'id_reused',
      'This report was already sent with different content.'
    );
  }
}

async function insertHazard(
  transaction: LineTransaction,
  reporter: LineActor,
  { createdAt = transaction.now, callerName, ...report }: HazardReport
): Promise<void> {
  const isRadioReport = reporter.role === 'dispatcher';
  await transaction.manager.insert(HazardEntity, {
    ...report,
    lineId: transaction.lineId,
    reporterId: reporter.id,
    reporterName: reporter.name,
    source: isRadioReport ? 'radio' : 'inspector',
    callerName: isRadioReport && callerName ? callerName : null,
    reportedRisk: report.risk,
    photos: [],
    status: report.risk === 'high' ? 'zoned' : 'open',
    // A device clock that runs ahead is no reason to refuse a safety report.
    createdAt: toIsoInstant(Math.min(Date.parse(createdAt), transaction.nowMs)),
    receivedAt: transaction.now,
  });
  await recordHazardChange(transaction, report.id, {
    action: 'hazard.reported',
    summary: `Reported a ${report.risk}-risk hazard at ${formatChainage(report.km)}: ${report.description}`,
  });
}

@Injectable()
export class HazardReportsService {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader,
    private readonly zones: HazardZonesService
  ) {}

  /** A repeated `id` returns the stored hazard and changes nothing. */
  reportHazard(
    request: LineWriteRequest,
    input: CreateHazard
  ): Promise<Hazard> {
    const { actor } = request;
    const report = { ...input, id: input.id ?? randomUUID() };
    return this.writeRunner.runLineWrite(
      request,
      actor.lineId,
      async (transaction) => {
        const { manager, lineId } = transaction;
        const stored = await manager.findOneBy(HazardEntity, { id: report.id });
        if (stored) assertSameReport(stored, actor, report);
        else await this.createHazard(transaction, actor, report);
        return getHazard(manager, lineId, report.id);
      }
    );
  }

  private async createHazard(
    transaction: LineTransaction,
    reporter: LineActor,
    report: HazardReport
  ): Promise<void> {
    const line = await this.lineReader.getLine(
      transaction.manager,
      transaction.lineId
    );
    const chainageError = findHazardChainageError(report.km, line);
    if (chainageError) throw new InvalidFieldError('km', chainageError);

    await insertHazard(transaction, reporter, report);
    if (report.risk === 'high')
      await this.zones.protectHazard(transaction, report);
  }
}

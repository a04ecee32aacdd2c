import { Injectable } from '@nestjs/common';
import type { ConfirmZone, Hazard } from '@railhead/contracts';
import {
  computeZoneBounds,
  containsChainage,
  createRange,
  findZoneBoundsError,
  getLineRange,
} from '@railhead/domain';

import {
  InvalidFieldError,
  InvalidStateError,
} from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { AlarmEvaluator } from '../alarms/alarm-evaluator.ts';
import { LineReader } from '../lines/line-reader.ts';
import { confirmZone, createZone, resizeZone } from '../zones/zone-writes.ts';

/** Changes the zone of a hazard, and raises the alarms that result. */
@Injectable()
export class HazardZonesService {
  constructor(
    private readonly lineReader: LineReader,
    private readonly alarmEvaluator: AlarmEvaluator
  ) {}

  async protectHazard(
    transaction: LineTransaction,
    hazard: Pick<Hazard, 'id' | 'km' | 'track'>
  ): Promise<void> {
    const { manager, lineId } = transaction;
    const line = await this.lineReader.getLine(manager, lineId);
    if (!containsChainage(getLineRange(line), hazard.km)) {
      throw new InvalidStateError(
        'hazard_off_line',
        'The line was shortened and no longer includes this hazard.'
      );
    }
    await createZone(transaction, hazard.id, {
      ...computeZoneBounds(hazard.km, line),
      track: hazard.track,
    });
    await this.alarmEvaluator.reevaluateLine(transaction);
  }

  async reviewZone(
    transaction: LineTransaction,
    { km, zone }: Hazard,
    input: ConfirmZone
  ): Promise<void> {
    if (!zone) {
      throw new InvalidStateError(
        'zone_missing',
        'Only a high-risk hazard has a zone. Raise the risk first.'
      );
    }
    const { fromKm = zone.fromKm, toKm = zone.toKm } = input;
    const bounds = createRange(fromKm, toKm);
    if (bounds.fromKm === zone.fromKm && bounds.toKm === zone.toKm) {
      if (!zone.confirmedAt) await confirmZone(transaction, zone);
      return;
    }

    const line = await this.lineReader.getLine(
      transaction.manager,
      zone.lineId
    );
    const error = findZoneBoundsError({ fromKm, toKm }, km, line);
    if (error) throw new InvalidFieldError(error.field, error.message);
    await resizeZone(transaction, zone, bounds);
    await this.alarmEvaluator.reevaluateLine(transaction);
  }
}

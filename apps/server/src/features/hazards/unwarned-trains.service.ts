import { Injectable } from '@nestjs/common';
import type { ProtectionZone, Train, UnwarnedTrain } from '@railhead/contracts';
import { measureGapM, resolveLineOccupancy } from '@railhead/domain';
import { sortBy } from 'es-toolkit';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { LineReader } from '../lines/line-reader.ts';
import { listPositions, listTrains } from '../trains/train-queries.ts';
import { ZoneDeliveriesService } from '../zones/zone-deliveries.service.ts';
import { getHazard } from './hazard-queries.ts';

@Injectable()
export class UnwarnedTrainsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly lineReader: LineReader,
    private readonly deliveries: ZoneDeliveriesService
  ) {}

  /** Nearest first. A train with neither a driver nor a position is not in service. */
  async listUnwarnedTrains(
    lineId: string,
    hazardId: string
  ): Promise<UnwarnedTrain[]> {
    const { zone } = await getHazard(this.manager, lineId, hazardId);
    if (!zone?.active) return [];

    const recipientIds = new Set<string | null>(
      await this.deliveries.listRecipientUserIds(zone)
    );
    const trains = await listTrains(this.manager, lineId);
    const distancesM = await this.measureDistancesM(zone, trains);
    const unwarnedTrains = trains
      .filter((train) => !recipientIds.has(train.driverUserId))
      .filter(
        (train) => train.driverUserId !== null || distancesM.has(train.id)
      )
      .map(({ id, code, driverName }) => ({
        trainId: id,
        code,
        driverName,
        distanceM: distancesM.get(id) ?? null,
      }));
    return sortBy(unwarnedTrains, [(train) => train.distanceM ?? Infinity]);
  }

  /** By train id. A train without current fixes is assumed to have kept moving. */
  private async measureDistancesM(
    zone: ProtectionZone,
    trains: readonly Train[]
  ): Promise<Map<string, number>> {
    const { tunnels } = await this.lineReader.getLine(
      this.manager,
      zone.lineId
    );
    const positions = await listPositions(this.manager, zone.lineId);
    const occupancy = resolveLineOccupancy(
      { tunnels, trains, positions, zones: [], workSites: [] },
      this.clock.getNowMs()
    );
    return new Map(
      occupancy.trains.map((train) => [
        train.id,
        measureGapM(train.projectedRange, zone),
      ])
    );
  }
}

import { Injectable } from '@nestjs/common';
import type { Snapshot, WorkSite } from '@railhead/contracts';
import { resolveCurrentPosition, toIsoInstant } from '@railhead/domain';
import { DataSource } from 'typeorm';

import type { Actor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import { listOpenAlarms } from '../alarms/alarm-queries.ts';
import { LineReader } from '../lines/line-reader.ts';
import { listOpenOrders } from '../orders/read-orders.ts';
import {
  listFixRejections,
  listPositions,
  listTrains,
} from '../trains/train-queries.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';
import { listActiveZones } from '../zones/zone-queries.ts';

function canSeeWorkSite(actor: Actor, workSite: WorkSite): boolean {
  return actor.role !== 'unit' || workSite.unitId === actor.unitId;
}

/** A unit sees trains only while it has a crew checked in. */
function canSeePositions(
  actor: Actor,
  visibleSites: readonly WorkSite[]
): boolean {
  return (
    actor.role !== 'unit' ||
    visibleSites.some(({ checkedInAt }) => checkedInAt !== null)
  );
}

@Injectable()
export class SnapshotService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly lineReader: LineReader
  ) {}

  /** Reads every part from one database snapshot, so all of them match `revision`. */
  getSnapshot(actor: Actor, lineId: string): Promise<Snapshot> {
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const line = await this.lineReader.getLine(manager, lineId);
      const { revision } = await manager.findOneByOrFail(LineStateEntity, {
        lineId,
      });
      const workSites = (await listOpenWorkSites(manager, lineId)).filter(
        (workSite) => canSeeWorkSite(actor, workSite)
      );
      const positions = canSeePositions(actor, workSites)
        ? await listPositions(manager, lineId)
        : [];
      const nowMs = this.clock.getNowMs();
      return {
        revision,
        lineVersion: line.version,
        trains: await listTrains(manager, lineId),
        positions: positions.map((position) =>
          resolveCurrentPosition(position, line.tunnels, nowMs)
        ),
        fixRejections:
          actor.role === 'dispatcher'
            ? await listFixRejections(manager, lineId)
            : [],
        zones: await listActiveZones(manager, lineId),
        workSites,
        alarms: await listOpenAlarms(manager, actor, lineId),
        orders: await listOpenOrders(manager, actor),
        serverTime: toIsoInstant(this.clock.getNowMs()),
      };
    });
  }
}

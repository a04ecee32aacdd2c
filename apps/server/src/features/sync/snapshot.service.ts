import { Injectable } from '@nestjs/common';
import type { Snapshot, WorkSite } from '@railhead/contracts';
import { resolveCurrentPosition, toIsoInstant } from '@railhead/domain';
import { DataSource, type EntityManager } from 'typeorm';

import type { Actor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { TaskQueue } from '../../core/queues/task-queue.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import { listOpenAlarms } from '../alarms/alarm-queries.ts';
import { LiveInputsReader } from '../alarms/live-inputs-reader.ts';
import { listOpenOrders } from '../orders/read-orders.ts';
import { listFixRejections, listPositions } from '../trains/train-queries.ts';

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
  private readonly queue = new TaskQueue({
    concurrency: 3,
    maxPendingCount: 2000,
  });

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly inputsReader: LiveInputsReader
  ) {}

  /** Reads every part from one database snapshot, so all of them match `revision`. */
  getSnapshot(actor: Actor, lineId: string): Promise<Snapshot> {
    return this.queue.runTask(() =>
      this.dataSource.transaction('REPEATABLE READ', (manager) =>
        this.readSnapshot(manager, actor, lineId)
      )
    );
  }

  private async readSnapshot(
    manager: EntityManager,
    actor: Actor,
    lineId: string
  ): Promise<Snapshot> {
    const lineState = await manager.findOneBy(LineStateEntity, { lineId });
    if (!lineState) throw new NotFoundError('line');
    const { line, ...inputs } = await this.inputsReader.getCommittedInputs(
      manager,
      lineState
    );
    const workSites = inputs.workSites.filter((workSite) =>
      canSeeWorkSite(actor, workSite)
    );
    const positions = canSeePositions(actor, workSites)
      ? await listPositions(manager, lineId)
      : [];
    const nowMs = this.clock.getNowMs();
    return {
      revision: lineState.revision,
      lineVersion: line.version,
      trains: [...inputs.trains],
      positions: positions.map((position) =>
        resolveCurrentPosition(position, line.tunnels, nowMs)
      ),
      fixRejections:
        actor.role === 'dispatcher'
          ? await listFixRejections(manager, lineId)
          : [],
      zones: [...inputs.zones],
      workSites,
      alarms: await listOpenAlarms(manager, actor, lineId),
      orders: await listOpenOrders(manager, actor),
      serverTime: toIsoInstant(this.clock.getNowMs()),
    };
  }
}

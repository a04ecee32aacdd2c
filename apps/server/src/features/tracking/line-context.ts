import { Injectable } from '@nestjs/common';
import type { Line } from '@railhead/contracts';

import { getRoleRoom, getUnitRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { LineReader } from '../lines/line-reader.ts';
import { TrainEntity } from '../trains/train.entities.ts';
import { listOpenWorkSites } from '../work-sites/work-site-queries.ts';

/** The inputs of a batch of fixes that change only with the line's revision. */
export interface LineContext {
  readonly revision: number;
  readonly line: Line;
  readonly driverIdsByTrain: ReadonlyMap<string, string | null>;
  /** The recipients of positions other than dispatchers. */
  readonly fieldRooms: readonly string[];
}

async function listFieldRooms({
  manager,
  lineId,
}: LineTransaction): Promise<string[]> {
  const workSites = await listOpenWorkSites(manager, lineId);
  return [
    getRoleRoom(lineId, 'driver'),
    getRoleRoom(lineId, 'inspector'),
    ...workSites
      .filter(({ checkedInAt }) => checkedInAt !== null)
      .map(({ unitId }) => getUnitRoom(lineId, unitId)),
  ];
}

@Injectable()
export class LineContextCache {
  private readonly contexts = new Map<string, LineContext>();

  constructor(private readonly lineReader: LineReader) {}

  /** Must be called before `transaction` changes the line. */
  async getContext(transaction: LineTransaction): Promise<LineContext> {
    const { manager, lineId, baseRevision } = transaction;
    const cachedContext = this.contexts.get(lineId);
    if (cachedContext?.revision === baseRevision) return cachedContext;

    const trains = await manager.find(TrainEntity, {
      select: { id: true, driverUserId: true },
      where: { lineId, active: true },
    });
    const context = {
      revision: baseRevision,
      line: await this.lineReader.getLine(manager, lineId),
      driverIdsByTrain: new Map(
        trains.map(({ id, driverUserId }) => [id, driverUserId])
      ),
      fieldRooms: await listFieldRooms(transaction),
    };
    this.contexts.set(lineId, context);
    return context;
  }
}

import { Injectable } from '@nestjs/common';
import type { Line } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { NotFoundError } from '../../core/errors/request-error.ts';
import {
  GradientSegmentEntity,
  LineEntity,
  StationEntity,
  TunnelEntity,
} from './line.entities.ts';

async function loadLine(manager: EntityManager, lineId: string): Promise<Line> {
  const where = { lineId };
  return {
    ...(await manager.findOneByOrFail(LineEntity, { id: lineId })),
    stations: await manager.find(StationEntity, {
      where,
      order: { km: 'ASC' },
    }),
    gradients: await manager.find(GradientSegmentEntity, {
      where,
      order: { fromKm: 'ASC' },
    }),
    tunnels: await manager.find(TunnelEntity, {
      where,
      order: { fromKm: 'ASC' },
    }),
  };
}

@Injectable()
export class LineReader {
  private readonly cachedLines = new Map<string, Line>();

  /** The line with its tables in chainage order; the same object until `version` changes. */
  async getLine(manager: EntityManager, lineId: string): Promise<Line> {
    const current = await manager.findOne(LineEntity, {
      select: { id: true, version: true },
      where: { id: lineId },
    });
    if (!current) throw new NotFoundError('line');

    const cachedLine = this.cachedLines.get(lineId);
    if (cachedLine?.version === current.version) return cachedLine;

    const line = await loadLine(manager, lineId);
    this.cachedLines.set(lineId, line);
    return line;
  }
}

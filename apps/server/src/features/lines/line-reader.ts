import { Injectable } from '@nestjs/common';
import type { Line, LineSummary } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { NotFoundError } from '../../core/errors/request-error.ts';
import {
  GradientSegmentEntity,
  LineEntity,
  StationEntity,
  TunnelEntity,
} from './line.entities.ts';

/** The committed version, and the one that an edit is about to commit. */
const CACHED_VERSION_COUNT = 2;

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

export function summarizeLine({ alignment, ...line }: Line): LineSummary {
  const [first, last] = [alignment.at(0), alignment.at(-1)];
  const hasLength = first && last && first !== last;
  return {
    ...line,
    alignmentPointCount: alignment.length,
    alignmentRange: hasLength ? { fromKm: first.km, toKm: last.km } : null,
  };
}

@Injectable()
export class LineReader {
  private readonly cachedLines = new Map<string, readonly Line[]>();

  /** The line with its tables in chainage order; the same object until `version` changes. */
  async getLine(manager: EntityManager, lineId: string): Promise<Line> {
    const current = await manager.findOne(LineEntity, {
      select: { id: true, version: true },
      where: { id: lineId },
    });
    if (!current) throw new NotFoundError('line');

    const versions = this.cachedLines.get(lineId) ?? [];
    const cachedLine = versions.find(
      ({ version }) => version === current.version
    );
    if (cachedLine) return cachedLine;

    const line = await loadLine(manager, lineId);
    this.cachedLines.set(
      lineId,
      [line, ...versions].slice(0, CACHED_VERSION_COUNT)
    );
    return line;
  }
}

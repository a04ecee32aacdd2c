import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { CreateLine, Line } from '@railhead/contracts';

import { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import {
  GradientSegmentEntity,
  LineEntity,
  StationEntity,
  TunnelEntity,
} from './line.entities.ts';
import { LineReader } from './line-reader.ts';

@Injectable()
export class LinesService {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader
  ) {}

  createLine(request: WriteRequest, input: CreateLine): Promise<Line> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const { stations, gradients, tunnels, ...fields } = input;
      const lineId = randomUUID();
      await manager.insert(LineEntity, { ...fields, id: lineId });
      await manager.insert(LineStateEntity, { lineId, revision: 0 });
      await manager.insert(
        StationEntity,
        stations.map((row) => ({ ...row, lineId }))
      );
      await manager.insert(
        GradientSegmentEntity,
        gradients.map((row) => ({ ...row, lineId }))
      );
      await manager.insert(
        TunnelEntity,
        tunnels.map((row) => ({ ...row, lineId }))
      );
      await transaction.recordAudit({
        action: 'line.created',
        subjectId: lineId,
        summary: `Created line ${input.name}`,
      });
      return this.lineReader.getLine(manager, lineId);
    });
  }
}

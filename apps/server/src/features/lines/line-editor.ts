import { Injectable } from '@nestjs/common';
import type { Line, LineSummary } from '@railhead/contracts';
import type { EntityManager } from 'typeorm';

import { getLineRoom } from '../../core/realtime/rooms.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { LineEntity } from './line.entities.ts';
import { LineReader, summarizeLine } from './line-reader.ts';

/** Changes `line` in the database and returns the summary for the audit entry. */
type LineEdit = (manager: EntityManager, line: Line) => Promise<string>;

@Injectable()
export class LineEditor {
  constructor(
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader
  ) {}

  /**
   * Applies an edit, draws a new `version` and publishes `line:changed`. The
   * global lock orders edits; the line's lock is taken last, so that fixes
   * keep flowing while a large table is written and read back.
   */
  editLine(
    request: WriteRequest,
    lineId: string,
    applyEdit: LineEdit
  ): Promise<LineSummary> {
    return this.writeRunner.runGlobalWrite(request, async (parent) => {
      const { manager } = parent;
      const previousLine = await this.lineReader.getLine(manager, lineId);
      const summary = await applyEdit(manager, previousLine);
      await manager.update(
        LineEntity,
        { id: lineId },
        { version: () => 'DEFAULT' }
      );
      const line = await this.lineReader.getLine(manager, lineId);

      await this.writeRunner.runNestedLineWrite(
        parent,
        lineId,
        async (transaction) => {
          await transaction.recordAudit({
            action: 'line.updated',
            subjectId: lineId,
            summary,
          });
          transaction.publishEvent([getLineRoom(lineId)], 'line:changed', {});
        }
      );
      return summarizeLine(line);
    });
  }
}

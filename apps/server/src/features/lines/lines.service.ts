import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  type CreateLine,
  idSchema,
  type Line,
  lineDetailsSchema,
  type LineSummary,
  nameSchema,
  type Page,
  type PageQuery,
  type UpdateLine,
} from '@railhead/contracts';
import {
  formatChainageRange,
  getLineRange,
  LINE_TABLES,
} from '@railhead/domain';
import { omit } from 'es-toolkit';
import { EntityManager, QueryFailedError } from 'typeorm';
import { z } from 'zod';

import type { Actor } from '../../core/access/actor.ts';
import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { InvalidStateError } from '../../core/errors/request-error.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { LineEntity } from './line.entities.ts';
import {
  assertNoActiveUsers,
  assertNoRunningPlans,
  assertTablesFitExtent,
  assertTablesValid,
  parseInput,
} from './line-checks.ts';
import { LineEditor } from './line-editor.ts';
import { LineReader, summarizeLine } from './line-reader.ts';
import { saveTable } from './save-table.ts';

const FOREIGN_KEY_VIOLATION = '23503';

const NAME_ORDER: PageOrder = {
  keySchema: z.object({ name: nameSchema, id: idSchema }),
  direction: 'ASC',
};

function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof QueryFailedError &&
    error.driverError.code === FOREIGN_KEY_VIOLATION
  );
}

function describeLine(line: Line): string {
  if (!line.active) return `${line.name} (deactivated)`;
  const range = formatChainageRange(getLineRange(line));
  return `${line.name} (${range}, ${line.timeZone})`;
}

@Injectable()
export class LinesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner,
    private readonly lineReader: LineReader,
    private readonly lineEditor: LineEditor
  ) {}

  /** An administrator has no `lineId` and sees every line. */
  async listLines(actor: Actor, query: PageQuery): Promise<Page<LineSummary>> {
    const builder = this.manager
      .createQueryBuilder(LineEntity, 'line')
      .select(['line.id', 'line.name']);
    if (actor.role !== 'admin') builder.where({ id: actor.lineId });
    const page = await readPage(builder, query, NAME_ORDER);

    const lines: Line[] = [];
    for (const { id } of page.items)
      lines.push(await this.lineReader.getLine(this.manager, id));
    return { ...page, items: lines.map(summarizeLine) };
  }

  createLine(request: WriteRequest, input: CreateLine): Promise<Line> {
    assertTablesValid(input);
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const lineId = randomUUID();
      await manager.insert(LineEntity, {
        ...omit(input, LINE_TABLES),
        id: lineId,
        alignment: [],
      });
      await manager.insert(LineStateEntity, { lineId, revision: 0 });
      for (const table of LINE_TABLES)
        await saveTable(manager, { lineId, table, rows: input[table] });

      const line = await this.lineReader.getLine(manager, lineId);
      await transaction.recordAudit({
        action: 'line.created',
        subjectId: lineId,
        summary: `Created line ${describeLine(line)}`,
      });
      return line;
    });
  }

  updateLine(
    request: WriteRequest,
    id: string,
    input: UpdateLine
  ): Promise<LineSummary> {
    return this.lineEditor.editLine(request, id, async (manager, previous) => {
      const line = { ...previous, ...input };
      const details = parseInput(lineDetailsSchema, line);
      assertTablesFitExtent(line);
      if (!line.active) await assertNoActiveUsers(manager, id);
      if (line.timeZone !== previous.timeZone)
        await assertNoRunningPlans(manager, id);
      await manager.update(
        LineEntity,
        { id },
        { ...details, active: line.active }
      );
      return `Changed the line to ${describeLine(line)}`;
    });
  }

  /** Foreign keys protect a line that has users, trains or history. */
  deleteLine(request: WriteRequest, id: string): Promise<void> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const { manager } = transaction;
      const line = await this.lineReader.getLine(manager, id);
      try {
        await manager.delete(LineStateEntity, { lineId: id });
        await manager.delete(LineEntity, { id });
      } catch (error) {
        if (!isForeignKeyViolation(error)) throw error;
        throw new InvalidStateError(
          'line_in_use',
          'This line has users, trains or records, so it cannot be deleted. Deactivate it instead.'
        );
      }
      await transaction.recordAudit({
        action: 'line.deleted',
        subjectId: id,
        summary: `Deleted line ${describeLine(line)}`,
      });
    });
  }
}

import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  type EventLogEntry,
  type EventLogFilter,
  type EventLogQuery,
  instantSchema,
  type Line,
  type Page,
} from '@railhead/contracts';
import {
  formatInTimeZone,
  getLocalDate,
  getLocalDayRange,
} from '@railhead/domain';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';

import { Clock } from '../../core/clock/clock.ts';
import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { createCsvFile } from '../../core/http/csv.ts';
import { AuditEntryEntity } from '../../core/writes/audit-entry.entity.ts';
import { LineReader } from '../lines/line-reader.ts';
import { TrainEntity } from '../trains/train.entities.ts';

const NEWEST_FIRST: PageOrder = {
  keySchema: z.object({ occurredAt: instantSchema, id: z.int() }),
  direction: 'DESC',
};

const CSV_HEADER = ['Date', 'Time', 'UTC offset', 'Who', 'Event', 'Trains'];
const SYSTEM_ACTOR_NAME = 'Railhead';

@Injectable()
export class EventLogService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly lineReader: LineReader
  ) {}

  async listEntries(
    lineId: string,
    query: EventLogQuery
  ): Promise<Page<EventLogEntry>> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const builder = this.selectEntries(
      line,
      this.resolveDate(line, query),
      query.trainId
    );
    return readPage(builder, query, NEWEST_FIRST);
  }

  /** One day, oldest first. */
  async exportEntries(
    lineId: string,
    filter: EventLogFilter
  ): Promise<StreamableFile> {
    const line = await this.lineReader.getLine(this.manager, lineId);
    const date = this.resolveDate(line, filter);
    const entries = await this.selectEntries(line, date, filter.trainId)
      .orderBy({ 'entry.occurredAt': 'ASC', 'entry.id': 'ASC' })
      .getMany();
    const trains = await this.manager.findBy(TrainEntity, { lineId });
    const trainCodesById = new Map(trains.map(({ id, code }) => [id, code]));

    const rows = entries.map((entry) => [
      date,
      formatInTimeZone(entry.occurredAt, line.timeZone, 'HH:mm:ss'),
      formatInTimeZone(entry.occurredAt, line.timeZone, "'UTC'ZZ"),
      entry.actorName ?? SYSTEM_ACTOR_NAME,
      entry.summary,
      entry.trainIds.map((id) => trainCodesById.get(id)).join(', '),
    ]);
    return createCsvFile(`event-log-${date}.csv`, [CSV_HEADER, ...rows]);
  }

  private resolveDate(line: Line, { date }: EventLogFilter): string {
    return date ?? getLocalDate(this.clock.getNowMs(), line.timeZone);
  }

  private selectEntries(
    line: Line,
    date: string,
    trainId: string | undefined
  ): SelectQueryBuilder<AuditEntryEntity> {
    const builder = this.manager
      .createQueryBuilder(AuditEntryEntity, 'entry')
      .where({ lineId: line.id })
      .andWhere(
        'entry.occurredAt >= :startAt AND entry.occurredAt < :endAt',
        getLocalDayRange(date, line.timeZone)
      );
    if (trainId)
      builder.andWhere(':trainId = ANY(entry.trainIds)', { trainId });
    return builder;
  }
}

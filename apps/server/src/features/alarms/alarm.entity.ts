import type { Alarm } from '@railhead/contracts';
import type { AlarmKind } from '@railhead/domain';
import { omit } from 'es-toolkit';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import { ChainageColumn, InstantColumn } from '../../core/database/columns.ts';

/** A row without `clearedAt` is the disarmed state of its subject. */
@Entity('alarm')
export class AlarmEntity implements Alarm {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @Column('text') kind: AlarmKind;
  @Column('text') subjectKey: string;
  @Column('uuid', { nullable: true }) trainId: string | null;
  @Column('uuid', { nullable: true }) otherTrainId: string | null;
  @Column('uuid', { nullable: true }) zoneId: string | null;
  @Column('uuid', { nullable: true }) workSiteId: string | null;
  /** The unit of the work site. */
  @Column('uuid', { nullable: true }) unitId: string | null;
  @ChainageColumn('chainage_mm') km: number;
  @Column('text') summary: string;
  @InstantColumn({ nullable: true }) previousFixAt: string | null;
  /** The time of the entry in an uploaded backlog that this alarm accounts for. */
  @InstantColumn({ nullable: true }) backlogEntryAt: string | null;
  @InstantColumn() occurredAt: string;
  @InstantColumn() raisedAt: string;
  @InstantColumn({ nullable: true }) clearedAt: string | null;
  @InstantColumn({ nullable: true }) acknowledgedAt: string | null;
  @Column('uuid', { nullable: true }) acknowledgedBy: string | null;
  @Column('text', { nullable: true }) acknowledgedByName: string | null;
}

export function toAlarm(row: AlarmEntity): Alarm {
  return omit(row, ['subjectKey', 'unitId', 'previousFixAt', 'backlogEntryAt']);
}

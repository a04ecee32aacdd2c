import type { ConstructionPlan, PlanHistoryEntry } from '@railhead/contracts';
import type { PlanStatus, PlanType, Track } from '@railhead/domain';
import {
  Column,
  Entity,
  PrimaryColumn,
  PrimaryGeneratedColumn,
  VirtualColumn,
} from 'typeorm';

import { ChainageColumn, InstantColumn } from '../../core/database/columns.ts';

@Entity('construction_plan')
export class ConstructionPlanEntity implements ConstructionPlan {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @Column('uuid') unitId: string;
  @VirtualColumn('text', {
    query: (alias) => `SELECT name FROM unit WHERE id = ${alias}.unit_id`,
  })
  unitName: string;
  @Column('text') type: PlanType;
  @Column('uuid', { nullable: true }) parentWeeklyId: string | null;
  @InstantColumn() startAt: string;
  @InstantColumn() endAt: string;
  @ChainageColumn('from_mm') fromKm: number;
  @ChainageColumn('to_mm') toKm: number;
  @Column('text') track: Track;
  @Column('text') content: string;
  @Column('integer') headcount: number;
  @Column('text') machinery: string;
  @Column('text') status: PlanStatus;
  @InstantColumn({ nullable: true }) submittedAt: string | null;
  @Column('text', { nullable: true }) rejectReason: string | null;
  @Column('uuid', { nullable: true }) orderId: string | null;
  @Column('text', { nullable: true }) cancelReason: string | null;
  @InstantColumn({ nullable: true }) cancellationAcknowledgedAt: string | null;
}

@Entity('plan_contact')
export class PlanContactEntity {
  @PrimaryColumn('uuid') planId: string;
  @Column('text') contact: string;
}

@Entity('plan_history_entry')
export class PlanHistoryEntryEntity implements PlanHistoryEntry {
  @PrimaryGeneratedColumn('identity') id: number;
  @Column('uuid') planId: string;
  @Column('text') action: PlanHistoryEntry['action'];
  @InstantColumn() occurredAt: string;
  @Column('text') actorName: string;
  @Column('text', { nullable: true }) reason: string | null;
  @Column('integer', { nullable: true }) headcount: number | null;
}

import type { Hazard, HazardRisk, HazardStatus } from '@railhead/contracts';
import type { Track } from '@railhead/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import { ChainageColumn, InstantColumn } from '../../core/database/columns.ts';

@Entity('hazard')
export class HazardEntity implements Omit<Hazard, 'zone'> {
  @PrimaryColumn('uuid') id: string;
  /** Order of arrival: a report queued offline arrives long after `createdAt`. */
  @Column({ type: 'bigint', insert: false, update: false }) sequence: number;
  @Column('uuid') lineId: string;
  @Column('uuid') reporterId: string;
  @Column('text') reporterName: string;
  @Column('text') source: Hazard['source'];
  @Column('text', { nullable: true }) callerName: string | null;
  @ChainageColumn('chainage_mm') km: number;
  @Column('text') track: Track;
  @Column('text') risk: HazardRisk;
  @Column('text') reportedRisk: HazardRisk;
  @Column('text') description: string;
  @Column('uuid', { array: true }) photos: string[];
  @Column('text') status: HazardStatus;
  @InstantColumn() createdAt: string;
  @InstantColumn() receivedAt: string;
  @InstantColumn({ nullable: true }) closedAt: string | null;
  @Column('text', { nullable: true }) closedByName: string | null;
  @Column('text', { nullable: true }) closeNote: string | null;
}

/** Both renditions are JPEG. */
@Entity('hazard_photo')
export class HazardPhotoEntity {
  @PrimaryColumn('uuid') hazardId: string;
  @PrimaryColumn('uuid') id: string;
  @Column('bytea') image: Buffer;
  @Column('bytea') thumbnail: Buffer;
}

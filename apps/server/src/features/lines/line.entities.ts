import type { GradientSegment, Station, Tunnel } from '@railhead/contracts';
import type { AlignmentPoint } from '@railhead/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

import { ChainageColumn } from '../../core/database/columns.ts';

@Entity('line')
export class LineEntity {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('text') name: string;
  @ChainageColumn('start_mm') startKm: number;
  @ChainageColumn('end_mm') endKm: number;
  @Column('text') timeZone: string;
  @Column('boolean') active: boolean;
  /** Drawn from a sequence, so a rolled-back change never shares its value. */
  @Column('bigint') version: number;
  @Column('json') alignment: AlignmentPoint[];
}

@Entity('station')
export class StationEntity implements Station {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @Column('text') name: string;
  @ChainageColumn('chainage_mm') km: number;
}

@Entity('gradient_segment')
export class GradientSegmentEntity implements GradientSegment {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @ChainageColumn('from_mm') fromKm: number;
  @ChainageColumn('to_mm') toKm: number;
  @Column('double precision') permille: number;
}

@Entity('tunnel')
export class TunnelEntity implements Tunnel {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @ChainageColumn('from_mm') fromKm: number;
  @ChainageColumn('to_mm') toKm: number;
  @Column('text', { nullable: true }) name: string | null;
}

import type { PositionFix } from '@railhead/contracts';
import type { Direction } from '@railhead/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import { ChainageColumn, InstantColumn } from '../../core/database/columns.ts';

@Entity('position_fix')
export class PositionFixEntity implements PositionFix {
  @Column('uuid') id: string;
  @PrimaryColumn('uuid') trainId: string;
  @InstantColumn({ primary: true }) time: string;
  @Column('double precision') lat: number;
  @Column('double precision') lon: number;
  @Column('double precision') accuracyM: number;
  @ChainageColumn('chainage_mm') km: number;
  @Column('double precision', { nullable: true }) speedKmh: number | null;
  @Column('text', { nullable: true }) direction: Direction | null;
  @Column('double precision', { nullable: true }) gradient: number | null;
  @Column('boolean') inTunnel: boolean;
}

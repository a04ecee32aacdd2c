import type { ProtectionZone } from '@railhead/contracts';
import type { Track } from '@railhead/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import { ChainageColumn, InstantColumn } from '../../core/database/columns.ts';

@Entity('protection_zone')
export class ProtectionZoneEntity implements ProtectionZone {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @Column('uuid', { nullable: true }) hazardId: string | null;
  @ChainageColumn('from_mm') fromKm: number;
  @ChainageColumn('to_mm') toKm: number;
  @Column('text') track: Track;
  @Column('boolean') active: boolean;
  @Column('integer') version: number;
  @InstantColumn() createdAt: string;
  @InstantColumn({ nullable: true }) confirmedAt: string | null;
  @InstantColumn({ nullable: true }) liftedAt: string | null;
}

/** The bounds that a zone had until a dispatcher changed them. */
@Entity('replaced_zone_bounds')
export class ReplacedZoneBoundsEntity {
  @PrimaryColumn('uuid') zoneId: string;
  @PrimaryColumn('integer') version: number;
  @ChainageColumn('from_mm') fromKm: number;
  @ChainageColumn('to_mm') toKm: number;
  @InstantColumn() replacedAt: string;
}

/** A session identifies a terminal: another device of the driver has its own cache. */
@Entity('zone_delivery')
export class ZoneDeliveryEntity {
  @PrimaryColumn('uuid') zoneId: string;
  @PrimaryColumn('integer') version: number;
  @PrimaryColumn('uuid') sessionId: string;
  @InstantColumn() deliveredAt: string;
}

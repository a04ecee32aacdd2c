import type { OrderKind, OrderReceipt } from '@railhead/contracts';
import type { Occupancy, ReceiptStatus, TimeRange } from '@railhead/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';

/** A database trigger refuses every update and deletion. */
@Entity('dispatch_order')
export class DispatchOrderEntity {
  @PrimaryColumn('uuid') id: string;
  @Column({ type: 'bigint', insert: false }) sequence: number;
  @Column('uuid') lineId: string;
  @Column('date', { select: false }) localDate: string;
  @Column('integer', { select: false }) dailyIndex: number;
  @Column('text') number: string;
  @Column('text') kind: OrderKind;
  @Column('text') text: string;
  @Column('uuid') issuedBy: string;
  @Column('text') issuerName: string;
  @InstantColumn() issuedAt: string;
  @Column('uuid', { nullable: true }) planId: string | null;
  @Column('uuid', { nullable: true }) zoneId: string | null;
  @Column('uuid', { nullable: true }) unitId: string | null;
  @Column('text', { nullable: true }) unitName: string | null;
  @Column('jsonb', { nullable: true }) planLimits: Occupancy | null;
  @Column('jsonb', { nullable: true }) zoneLimits: Occupancy | null;
  @Column('jsonb', { nullable: true }) period: TimeRange | null;
  @Column('integer', { nullable: true }) sealVersion: number | null;
  @Column('boolean') authorisesEntry: boolean;
  @Column('uuid', { nullable: true }) supersedesOrderId: string | null;
  @Column('text', { nullable: true }) supersedesNumber: string | null;
  @Column('text', { select: false }) verificationToken: string;
  @Column('text', { select: false }) searchText: string;
}

@Entity('order_void')
export class OrderVoidEntity {
  @PrimaryColumn('uuid') orderId: string;
  @InstantColumn() voidedAt: string;
}

@Entity('order_receipt')
export class OrderReceiptEntity implements OrderReceipt {
  @PrimaryColumn('uuid') orderId: string;
  @PrimaryColumn('uuid') trainId: string;
  @Column('uuid', { select: false }) lineId: string;
  @Column('text') trainCode: string;
  @Column('text') status: ReceiptStatus;
  @InstantColumn({ nullable: true }) deliveredAt: string | null;
  @InstantColumn({ nullable: true }) confirmedAt: string | null;
  @Column('uuid', { nullable: true }) confirmedBy: string | null;
  @Column('text', { nullable: true }) confirmerName: string | null;
  /** The confirmation deadline; null once confirmed, replaced or voided. */
  @InstantColumn({ nullable: true, select: false }) dueAt: string | null;
  @InstantColumn({ nullable: true }) overdueAt: string | null;
  @InstantColumn({ nullable: true }) overdueAcknowledgedAt: string | null;
}

import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

import { InstantColumn } from '../database/columns.ts';

@Entity('audit_entry')
export class AuditEntryEntity {
  @PrimaryGeneratedColumn('identity') id: number;
  @Column('uuid', { nullable: true }) lineId: string | null;
  @InstantColumn() occurredAt: string;
  @Column('uuid', { nullable: true }) actorId: string | null;
  @Column('text', { nullable: true }) actorName: string | null;
  @Column('text') action: string;
  @Column('uuid') subjectId: string;
  @Column('uuid', { array: true }) trainIds: string[];
  @Column('text') summary: string;
}

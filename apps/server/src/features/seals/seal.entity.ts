import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';

/** One upload. Every version is retained, because issued orders refer to it. */
@Entity('seal')
export class SealEntity {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('integer') version: number;
  @Column('uuid') uploadedBy: string;
  @Column('text') uploaderName: string;
  @InstantColumn() uploadedAt: string;
  /** PNG. */
  @Column('bytea') image: Buffer;
}

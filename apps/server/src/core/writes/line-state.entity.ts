import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The row that every write to a line locks. */
@Entity('line_state')
export class LineStateEntity {
  @PrimaryColumn('uuid') lineId: string;
  @Column('bigint') revision: number;
  /** The newest `revision` that changed more than orders; the key of cached line records. */
  @Column('bigint') inputsRevision: number;
}

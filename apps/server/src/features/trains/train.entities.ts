import type { FixRejection, Train } from '@railhead/contracts';
import type {
  Direction,
  MotionHistory,
  Track,
  TrainPosition,
} from '@railhead/domain';
import {
  Column,
  Entity,
  PrimaryColumn,
  PrimaryGeneratedColumn,
  VirtualColumn,
} from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';

@Entity('train')
export class TrainEntity implements Train {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @Column('text') code: string;
  /** Always an active driver of the same line; null on an inactive train. */
  @Column('uuid', { nullable: true }) driverUserId: string | null;
  @VirtualColumn('text', {
    query: (alias) =>
      `SELECT name FROM app_user WHERE id = ${alias}.driver_user_id`,
  })
  driverName: string | null;
  @Column('text') track: Track;
  @Column('double precision') lengthM: number;
  @Column('text') wagonSide: Direction;
  @Column('boolean') active: boolean;
}

/** When a user last stopped being the driver of a train. */
@Entity('former_driver')
export class FormerDriverEntity {
  @PrimaryColumn('uuid') trainId: string;
  @PrimaryColumn('uuid') userId: string;
  @InstantColumn() releasedAt: string;
}

/** What the fixes of a train have established so far. */
@Entity('train_state')
export class TrainStateEntity {
  @PrimaryColumn('uuid') trainId: string;
  @Column('uuid') lineId: string;
  /** Increases across the rows of a line with each write. */
  @Column('bigint') version: number;
  /** Null while the train is not on the line. */
  @Column('json', { nullable: true }) position: TrainPosition | null;
  @Column('json', { nullable: true }) motion: MotionHistory | null;
  @Column('json', { nullable: true }) rejection: FixRejection | null;
  /** When the train was last taken off the line. An earlier fix does not put it back. */
  @InstantColumn({ nullable: true }) removedAt: string | null;
}

import type { RunningPlan, RunningPlanVersion } from '@railhead/contracts';
import type { Direction, LocatedStop, Track } from '@railhead/domain';
import {
  Column,
  type ColumnType,
  Entity,
  PrimaryColumn,
  VirtualColumn,
} from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';

/** A read-only property with the value of the train's column `name`. */
function TrainColumn(
  name: string,
  type: ColumnType = 'text'
): PropertyDecorator {
  return VirtualColumn(type, {
    query: (alias) => `SELECT ${name} FROM train WHERE id = ${alias}.train_id`,
  });
}

@Entity('running_plan')
export class RunningPlanEntity implements RunningPlan {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') lineId: string;
  @Column('uuid') trainId: string;
  @TrainColumn('code') trainCode: string;
  @TrainColumn('track') track: Track;
  @TrainColumn('length_m', 'double precision') lengthM: number;
  @TrainColumn('wagon_side') wagonSide: Direction;
  @Column('date') date: string;
  /** The local date of the last stop. */
  @Column('date', { select: false }) endDate: string;
  /** Holds a copy of each station, which stands in once the station is deleted. */
  @Column('json') stops: LocatedStop[];
  @Column('integer') version: number;
  @InstantColumn() updatedAt: string;
}

@Entity('running_plan_version')
export class RunningPlanVersionEntity implements RunningPlanVersion {
  @PrimaryColumn('uuid') runningPlanId: string;
  @PrimaryColumn('integer') version: number;
  @Column('uuid') trainId: string;
  @Column('date') date: string;
  @Column('json') stops: LocatedStop[];
  @InstantColumn() replacedAt: string;
  @Column('text') replacedByName: string;
  @Column('boolean') tripStarted: boolean;
}

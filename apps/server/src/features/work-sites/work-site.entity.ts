import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';
import { ConstructionPlanEntity } from '../construction-plans/construction-plan.entities.ts';

/** The mutable state of a work site. Its limits and times are those of `plan`. */
@Entity('work_site')
export class WorkSiteEntity {
  @PrimaryColumn('uuid') id: string;
  @OneToOne(() => ConstructionPlanEntity)
  @JoinColumn({ name: 'id' })
  plan: ConstructionPlanEntity;
  @Column('uuid') lineId: string;
  @Column('integer') headcount: number;
  @InstantColumn({ nullable: true }) checkedInAt: string | null;
  @InstantColumn({ nullable: true }) cancelledAt: string | null;
  @InstantColumn({ nullable: true }) endedAt: string | null;
}

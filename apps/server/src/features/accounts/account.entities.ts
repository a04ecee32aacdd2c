import type { Role, Unit, User } from '@railhead/contracts';
import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';

export type SessionEndReason =
  'signed_out' | 'session_replaced' | 'account_deactivated' | 'email_changed';

@Entity('unit')
export class UnitEntity implements Unit {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('text') name: string;
  @Column('boolean') active: boolean;
}

@Entity('app_user')
export class UserEntity implements User {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('text') email: string;
  @Column('text') name: string;
  @Column('text', { nullable: true }) role: Role | null;
  @Column('uuid', { nullable: true }) lineId: string | null;
  @Column('uuid', { nullable: true }) unitId: string | null;
  @Column('boolean') active: boolean;
  /** Generated: 0 awaiting assignment, 1 assigned, 2 deactivated. */
  @Column({ type: 'integer', select: false, insert: false, update: false })
  sortRank?: number;
}

@Entity('user_contact')
export class UserContactEntity {
  @PrimaryColumn('uuid') userId: string;
  @Column('text') phone: string;
}

@Entity('session')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('text') tokenHash: string;
  @Column('uuid') userId: string;
  @InstantColumn() lastUsedAt: string;
  /** An ended session is retained so that its device learns the reason. */
  @Column('text', { nullable: true }) endReason: SessionEndReason | null;
}

@Entity('sign_in_code')
export class SignInCodeEntity {
  @PrimaryGeneratedColumn('identity') id: number;
  @Column('text') email: string;
  @Column('text') codeHash: string;
  @InstantColumn() createdAt: string;
  /** Zero once the code was used or guessed too often. */
  @Column('integer') remainingAttemptCount: number;
}

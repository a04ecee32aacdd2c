import type { Passkey } from '@railhead/contracts';
import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

import { InstantColumn } from '../../core/database/columns.ts';

@Entity('passkey')
export class PasskeyEntity implements Passkey {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') userId: string;
  @Column('text') name: string;
  @Column('text') credentialId: string;
  @Column('bytea') publicKey: Buffer;
  @Column('bigint') signatureCount: number;
  @InstantColumn() createdAt: string;
  @InstantColumn({ nullable: true }) lastUsedAt: string | null;
}

@Entity('passkey_challenge')
export class PasskeyChallengeEntity {
  @PrimaryColumn('text') challenge: string;
  /** The user who registers a passkey; null for a sign-in. */
  @Column('uuid', { nullable: true }) userId: string | null;
  @InstantColumn() expiresAt: string;
}

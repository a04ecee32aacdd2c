import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePositionFixes1799000013000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // train_id has no foreign key: a train is never deleted, and the check
    // would run one query for each inserted row.
    await queryRunner.query(`
      CREATE TABLE position_fix (
        id uuid NOT NULL DEFAULT gen_random_uuid(),
        train_id uuid NOT NULL,
        time timestamptz NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        accuracy_m double precision NOT NULL,
        chainage_mm bigint NOT NULL,
        speed_kmh double precision,
        gradient double precision,
        in_tunnel boolean NOT NULL,
        direction text,
        PRIMARY KEY (train_id, time)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE position_fix');
  }
}

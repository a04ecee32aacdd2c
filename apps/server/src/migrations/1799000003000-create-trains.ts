import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTrains1799000003000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE train (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        line_id uuid NOT NULL REFERENCES line,
        code text NOT NULL,
        driver_user_id uuid UNIQUE REFERENCES app_user,
        track text NOT NULL CHECK (track IN ('up', 'down', 'both')),
        length_m double precision NOT NULL,
        wagon_side text NOT NULL CHECK (wagon_side IN ('up', 'down')),
        active boolean NOT NULL,
        CHECK (active OR driver_user_id IS NULL)
      );
      CREATE UNIQUE INDEX ON train (line_id, lower(code));

      -- Each fix rewrites a row. The free space keeps those updates heap-only.
      CREATE TABLE train_state (
        train_id uuid PRIMARY KEY REFERENCES train,
        line_id uuid NOT NULL,
        version bigint NOT NULL,
        position json,
        motion json,
        rejection json,
        removed_at timestamptz
      ) WITH (fillfactor = 25);
      CREATE INDEX ON train_state (line_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE train_state, train');
  }
}

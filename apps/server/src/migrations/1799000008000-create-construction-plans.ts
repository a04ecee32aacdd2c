import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateConstructionPlans1799000008000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE construction_plan (
        id uuid PRIMARY KEY,
        line_id uuid NOT NULL REFERENCES line,
        unit_id uuid NOT NULL REFERENCES unit,
        type text NOT NULL CHECK (type IN ('weekly', 'daily')),
        parent_weekly_id uuid REFERENCES construction_plan,
        start_at timestamptz NOT NULL,
        end_at timestamptz NOT NULL CHECK (end_at > start_at),
        from_mm bigint NOT NULL,
        to_mm bigint NOT NULL CHECK (to_mm >= from_mm),
        track text NOT NULL CHECK (track IN ('up', 'down', 'both')),
        content text NOT NULL,
        headcount integer NOT NULL,
        machinery text NOT NULL,
        status text NOT NULL
          CHECK (status IN ('draft', 'submitted', 'approved', 'rejected', 'cancelled')),
        submitted_at timestamptz,
        reject_reason text,
        order_id uuid UNIQUE,
        cancel_reason text,
        cancellation_acknowledged_at timestamptz
      );
      CREATE INDEX ON construction_plan (line_id, start_at, id, end_at);
      CREATE INDEX ON construction_plan (line_id, status, start_at, id, end_at);
      CREATE INDEX ON construction_plan (line_id, unit_id, start_at, id, end_at);
      CREATE INDEX ON construction_plan (line_id, start_at, id) WHERE type = 'weekly';
      CREATE INDEX ON construction_plan (line_id, (end_at - start_at));
      CREATE INDEX ON construction_plan (parent_weekly_id)
        WHERE parent_weekly_id IS NOT NULL;
      CREATE INDEX ON construction_plan (line_id, start_at, id)
        WHERE status = 'cancelled' AND order_id IS NOT NULL
          AND cancellation_acknowledged_at IS NULL;

      CREATE TABLE plan_contact (
        plan_id uuid PRIMARY KEY REFERENCES construction_plan,
        contact text NOT NULL
      );

      CREATE TABLE plan_history_entry (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        plan_id uuid NOT NULL REFERENCES construction_plan,
        action text NOT NULL,
        occurred_at timestamptz NOT NULL,
        actor_name text NOT NULL,
        reason text,
        headcount integer
      );
      CREATE INDEX ON plan_history_entry (plan_id, id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE plan_history_entry, plan_contact, construction_plan'
    );
  }
}

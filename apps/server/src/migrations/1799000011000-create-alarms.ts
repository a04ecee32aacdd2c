import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAlarms1799000011000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE alarm (
        id uuid PRIMARY KEY,
        line_id uuid NOT NULL REFERENCES line,
        kind text NOT NULL,
        subject_key text NOT NULL,
        train_id uuid REFERENCES train,
        other_train_id uuid REFERENCES train,
        zone_id uuid REFERENCES protection_zone,
        work_site_id uuid REFERENCES work_site,
        unit_id uuid REFERENCES unit,
        chainage_mm bigint NOT NULL,
        summary text NOT NULL,
        previous_fix_at timestamptz,
        backlog_entry_at timestamptz,
        occurred_at timestamptz NOT NULL,
        raised_at timestamptz NOT NULL,
        cleared_at timestamptz,
        acknowledged_at timestamptz,
        acknowledged_by uuid REFERENCES app_user,
        acknowledged_by_name text
      );
      CREATE UNIQUE INDEX ON alarm (line_id, subject_key) WHERE cleared_at IS NULL;
      CREATE INDEX ON alarm (line_id) WHERE acknowledged_at IS NULL;
      CREATE INDEX ON alarm (line_id, raised_at, id);
      CREATE INDEX ON alarm (line_id, kind, raised_at, id);
      CREATE INDEX ON alarm (subject_key);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE alarm');
  }
}

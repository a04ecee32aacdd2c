import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRunningPlans1799000009000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // running_plan_id has no foreign key: a version outlives a deleted plan.
    await queryRunner.query(`
      CREATE TABLE running_plan (
        id uuid PRIMARY KEY,
        line_id uuid NOT NULL REFERENCES line,
        train_id uuid NOT NULL REFERENCES train,
        date date NOT NULL,
        end_date date NOT NULL,
        stops json NOT NULL,
        version integer NOT NULL,
        updated_at timestamptz NOT NULL
      );
      CREATE INDEX ON running_plan (line_id, date, id);
      CREATE INDEX ON running_plan (train_id, date, id);

      CREATE TABLE running_plan_version (
        running_plan_id uuid NOT NULL,
        version integer NOT NULL,
        train_id uuid NOT NULL REFERENCES train,
        date date NOT NULL,
        stops json NOT NULL,
        replaced_at timestamptz NOT NULL,
        replaced_by_name text NOT NULL,
        trip_started boolean NOT NULL,
        PRIMARY KEY (running_plan_id, version)
      );
      CREATE INDEX ON running_plan_version (train_id, date);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE running_plan_version, running_plan');
  }
}

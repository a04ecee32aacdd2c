import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateWorkSites1799000010000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE work_site (
        id uuid PRIMARY KEY REFERENCES construction_plan,
        line_id uuid NOT NULL REFERENCES line,
        headcount integer NOT NULL,
        checked_in_at timestamptz,
        cancelled_at timestamptz,
        ended_at timestamptz
      );
      CREATE INDEX ON work_site (line_id, ended_at);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE work_site');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateHazards1799000012000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE hazard (
        id uuid PRIMARY KEY,
        sequence bigint GENERATED ALWAYS AS IDENTITY,
        line_id uuid NOT NULL REFERENCES line,
        reporter_id uuid NOT NULL REFERENCES app_user,
        reporter_name text NOT NULL,
        source text NOT NULL,
        caller_name text,
        chainage_mm bigint NOT NULL,
        track text NOT NULL,
        risk text NOT NULL,
        reported_risk text NOT NULL,
        description text NOT NULL,
        photos uuid[] NOT NULL,
        status text NOT NULL,
        created_at timestamptz NOT NULL,
        received_at timestamptz NOT NULL,
        closed_at timestamptz,
        closed_by_name text,
        close_note text
      );
      CREATE INDEX ON hazard (line_id, sequence);
      CREATE INDEX ON hazard (line_id, sequence) WHERE status <> 'closed';
      CREATE INDEX ON hazard (reporter_id, sequence);

      CREATE TABLE hazard_photo (
        hazard_id uuid NOT NULL REFERENCES hazard,
        id uuid NOT NULL,
        image bytea NOT NULL,
        thumbnail bytea NOT NULL,
        PRIMARY KEY (hazard_id, id)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE hazard_photo, hazard');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateLines1799000001000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE line (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        start_mm bigint NOT NULL,
        end_mm bigint NOT NULL,
        time_zone text NOT NULL,
        active boolean NOT NULL DEFAULT true,
        version bigserial,
        alignment json NOT NULL
      );

      CREATE TABLE station (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        line_id uuid NOT NULL REFERENCES line ON DELETE CASCADE,
        name text NOT NULL,
        chainage_mm bigint NOT NULL
      );
      CREATE INDEX ON station (line_id);

      CREATE TABLE gradient_segment (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        line_id uuid NOT NULL REFERENCES line ON DELETE CASCADE,
        from_mm bigint NOT NULL,
        to_mm bigint NOT NULL,
        permille double precision NOT NULL
      );
      CREATE INDEX ON gradient_segment (line_id);

      CREATE TABLE tunnel (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        line_id uuid NOT NULL REFERENCES line ON DELETE CASCADE,
        from_mm bigint NOT NULL,
        to_mm bigint NOT NULL,
        name text
      );
      CREATE INDEX ON tunnel (line_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE tunnel, gradient_segment, station, line'
    );
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateZones1799000004000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE protection_zone (
        id uuid PRIMARY KEY,
        line_id uuid NOT NULL REFERENCES line,
        hazard_id uuid UNIQUE,
        from_mm bigint NOT NULL,
        to_mm bigint NOT NULL,
        track text NOT NULL,
        active boolean NOT NULL,
        version integer NOT NULL,
        created_at timestamptz NOT NULL,
        confirmed_at timestamptz,
        lifted_at timestamptz,
        CHECK (from_mm <= to_mm),
        CHECK (active = (lifted_at IS NULL))
      );
      CREATE INDEX ON protection_zone (line_id) WHERE active;
      CREATE INDEX ON protection_zone (line_id, lifted_at);

      CREATE TABLE zone_delivery (
        zone_id uuid NOT NULL REFERENCES protection_zone,
        session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
        version integer NOT NULL,
        delivered_at timestamptz NOT NULL,
        PRIMARY KEY (zone_id, version, session_id)
      );
      CREATE INDEX ON zone_delivery (session_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE zone_delivery, protection_zone');
  }
}

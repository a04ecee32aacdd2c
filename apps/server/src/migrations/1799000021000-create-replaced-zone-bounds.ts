import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateReplacedZoneBounds1799000021000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE replaced_zone_bounds (
        zone_id uuid NOT NULL REFERENCES protection_zone,
        version integer NOT NULL,
        from_mm bigint NOT NULL,
        to_mm bigint NOT NULL,
        replaced_at timestamptz NOT NULL,
        PRIMARY KEY (zone_id, version)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE replaced_zone_bounds');
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSeals1799000006000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        RAISE EXCEPTION '% is immutable: % is not allowed', TG_TABLE_NAME, TG_OP;
      END $$;

      CREATE TABLE seal (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL UNIQUE,
        uploaded_by uuid NOT NULL REFERENCES app_user,
        uploader_name text NOT NULL,
        uploaded_at timestamptz NOT NULL,
        image bytea NOT NULL
      );
      CREATE TRIGGER immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON seal
        EXECUTE FUNCTION refuse_modification();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE seal; DROP FUNCTION refuse_modification'
    );
  }
}

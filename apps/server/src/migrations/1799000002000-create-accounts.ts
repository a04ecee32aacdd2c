import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799000002000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE unit (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        active boolean NOT NULL
      );

      CREATE TABLE app_user (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE CHECK (email = lower(email)),
        name text NOT NULL,
        role text CHECK (role IN ('dispatcher', 'unit', 'inspector', 'driver', 'admin')),
        line_id uuid REFERENCES line,
        unit_id uuid REFERENCES unit,
        active boolean NOT NULL,
        sort_rank integer GENERATED ALWAYS AS (
          CASE WHEN NOT active THEN 2 WHEN role IS NULL THEN 0 ELSE 1 END
        ) STORED,
        CHECK (role = 'admin' OR role IS NULL OR line_id IS NOT NULL),
        CHECK ((role IS NOT DISTINCT FROM 'unit') = (unit_id IS NOT NULL))
      );
      CREATE INDEX ON app_user (sort_rank, name, id);

      CREATE TABLE user_contact (
        user_id uuid PRIMARY KEY REFERENCES app_user ON DELETE CASCADE,
        phone text NOT NULL
      );

      CREATE TABLE session (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        token_hash text NOT NULL UNIQUE,
        user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
        last_used_at timestamptz NOT NULL,
        end_reason text
      );
      CREATE INDEX ON session (user_id);

      CREATE TABLE sign_in_code (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        email text NOT NULL,
        code_hash text NOT NULL,
        created_at timestamptz NOT NULL,
        remaining_attempt_count integer NOT NULL
      );
      CREATE INDEX ON sign_in_code (email, id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE sign_in_code, session, user_contact, app_user, unit'
    );
  }
}

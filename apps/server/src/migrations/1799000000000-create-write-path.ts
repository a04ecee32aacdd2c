import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateWritePath1799000000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE line_state (
        line_id uuid PRIMARY KEY,
        revision bigint NOT NULL,
        inputs_revision bigint NOT NULL DEFAULT 0
      );

      CREATE TABLE idempotency_record (
        user_id uuid NOT NULL,
        key text NOT NULL,
        request_hash text NOT NULL,
        response json,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, key)
      );
      CREATE INDEX ON idempotency_record (created_at) WHERE response IS NOT NULL;

      CREATE TABLE audit_entry (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        line_id uuid,
        occurred_at timestamptz NOT NULL,
        actor_id uuid,
        actor_name text,
        action text NOT NULL,
        subject_id uuid NOT NULL,
        train_ids uuid[] NOT NULL,
        summary text NOT NULL
      );
      CREATE INDEX ON audit_entry (line_id, occurred_at, id);
      CREATE INDEX ON audit_entry (subject_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE audit_entry, idempotency_record, line_state'
    );
  }
}

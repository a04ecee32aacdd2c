import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateOrders1799000007000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;

      CREATE TABLE dispatch_order (
        id uuid PRIMARY KEY,
        sequence bigint GENERATED ALWAYS AS IDENTITY,
        line_id uuid NOT NULL REFERENCES line,
        local_date date NOT NULL,
        daily_index integer NOT NULL,
        number text NOT NULL,
        kind text NOT NULL CHECK (kind IN ('construction', 'running')),
        text text NOT NULL,
        issued_by uuid NOT NULL REFERENCES app_user,
        issuer_name text NOT NULL,
        issued_at timestamptz NOT NULL,
        plan_id uuid,
        zone_id uuid REFERENCES protection_zone,
        unit_id uuid REFERENCES unit,
        unit_name text,
        plan_limits jsonb,
        zone_limits jsonb,
        period jsonb,
        seal_version integer REFERENCES seal (version),
        authorises_entry boolean NOT NULL DEFAULT false,
        supersedes_order_id uuid UNIQUE REFERENCES dispatch_order,
        supersedes_number text,
        verification_token text NOT NULL UNIQUE,
        search_text text NOT NULL,
        UNIQUE (line_id, local_date, daily_index)
      );
      CREATE INDEX ON dispatch_order (line_id, sequence);
      CREATE INDEX ON dispatch_order (line_id, kind, sequence);
      CREATE INDEX ON dispatch_order (line_id, unit_id, sequence) WHERE unit_id IS NOT NULL;
      CREATE INDEX ON dispatch_order (line_id, unit_id, kind, sequence) WHERE unit_id IS NOT NULL;
      CREATE INDEX ON dispatch_order (plan_id) WHERE authorises_entry;
      CREATE INDEX ON dispatch_order USING gin (search_text gin_trgm_ops)
        WITH (gin_pending_list_limit = 256);
      CREATE TRIGGER immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON dispatch_order
        EXECUTE FUNCTION refuse_modification();

      CREATE TABLE order_void (
        order_id uuid PRIMARY KEY REFERENCES dispatch_order,
        voided_at timestamptz NOT NULL
      );
      CREATE TRIGGER immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON order_void
        EXECUTE FUNCTION refuse_modification();

      CREATE TABLE order_receipt (
        order_id uuid NOT NULL REFERENCES dispatch_order,
        train_id uuid NOT NULL REFERENCES train,
        line_id uuid NOT NULL REFERENCES line,
        train_code text NOT NULL,
        status text NOT NULL CHECK (status IN ('sent', 'delivered', 'confirmed')),
        delivered_at timestamptz,
        confirmed_at timestamptz,
        confirmed_by uuid REFERENCES app_user,
        confirmer_name text,
        due_at timestamptz,
        overdue_at timestamptz,
        overdue_acknowledged_at timestamptz,
        PRIMARY KEY (order_id, train_id)
      );
      CREATE INDEX ON order_receipt (train_id);
      CREATE INDEX ON order_receipt (line_id, train_id) WHERE due_at IS NOT NULL;
      CREATE INDEX ON order_receipt (due_at) WHERE due_at IS NOT NULL AND overdue_at IS NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE order_receipt, order_void, dispatch_order'
    );
  }
}

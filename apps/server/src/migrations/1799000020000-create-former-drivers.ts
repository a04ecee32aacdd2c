import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFormerDrivers1799000020000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE former_driver (
        train_id uuid NOT NULL REFERENCES train,
        user_id uuid NOT NULL REFERENCES app_user,
        released_at timestamptz NOT NULL,
        PRIMARY KEY (train_id, user_id)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE former_driver');
  }
}

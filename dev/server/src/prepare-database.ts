import { createDatabaseIfMissing } from '@railhead/dev-support/databases';

/** Creates the database if it is missing, or exits with a one-line reason. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch(
    (error: NodeJS.ErrnoException) => {
      console.error(
        `Cannot use PostgreSQL at DATABASE_URL (${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host/railhead_dev.`
      );
      process.exit(1);
    }
  );
}

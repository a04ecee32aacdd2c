import { ConfigError } from '../../core/config/server-config.ts';
import {
  createDataSourceOptions,
  openDataSource,
} from '../../core/database/data-source.ts';
import { UserEntity } from './account.entities.ts';
import { findOrCreateUser } from './find-or-create-user.ts';

/** Applies pending migrations and makes `email` an active administrator. */
export async function createAdmin(
  databaseUrl: string,
  email: string
): Promise<void> {
  const dataSource = await openDataSource({
    ...createDataSourceOptions(databaseUrl),
    entities: [UserEntity],
  });
  try {
    const { id, role } = await findOrCreateUser(dataSource.manager, email);
    // A role change must also reach open sockets, which only the server can do.
    if (role !== null && role !== 'admin') {
      throw new ConfigError(
        `${email} already has the role "${role}". Use another address, or change the role in the app.`
      );
    }
    await dataSource.manager.update(
      UserEntity,
      { id },
      { role: 'admin', active: true }
    );
  } finally {
    await dataSource.destroy();
  }
}

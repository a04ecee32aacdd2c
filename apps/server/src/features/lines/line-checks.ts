import type { CreateLine, Line } from '@railhead/contracts';
import { LINE_TABLES, validateTable } from '@railhead/domain';
import type { EntityManager } from 'typeorm';
import type { z } from 'zod';

import {
  InvalidFieldError,
  InvalidStateError,
  ValidationError,
} from '../../core/errors/request-error.ts';

/** Validates where a route decorator cannot know the schema or the value. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  const messages = fieldErrors.map(({ message }) => message);
  throw new ValidationError(messages.join('\n'), fieldErrors);
}

export function assertTablesValid(line: CreateLine): void {
  for (const table of LINE_TABLES) {
    const [violation] = validateTable(table, line[table], line);
    if (!violation) continue;
    const { rowIndex, field, message } = violation;
    throw new InvalidFieldError(
      `${table}.${rowIndex}.${field}`,
      `Row ${rowIndex + 1} of the ${table}: ${message}`
    );
  }
}

export function assertTablesFitExtent(line: Line): void {
  for (const table of LINE_TABLES) {
    const [violation] = validateTable(table, line[table], line);
    if (!violation) continue;
    throw new ValidationError(
      `The ${table} would no longer fit. ${violation.message}`
    );
  }
}

export async function assertNoActiveUsers(
  manager: EntityManager,
  lineId: string
): Promise<void> {
  const users = await manager.query<unknown[]>(
    'SELECT FROM app_user WHERE line_id = $1 AND active LIMIT 1',
    [lineId]
  );
  if (users.length === 0) return;
  throw new InvalidStateError(
    'line_has_users',
    'This line still has active users. Move or deactivate them first.'
  );
}

/** Running plans hold local times, so another time zone would change past compliance. */
export async function assertNoRunningPlans(
  manager: EntityManager,
  lineId: string
): Promise<void> {
  const plans = await manager.query<unknown[]>(
    'SELECT FROM running_plan WHERE line_id = $1 LIMIT 1',
    [lineId]
  );
  if (plans.length === 0) return;
  throw new InvalidStateError(
    'time_zone_in_use',
    'The time zone cannot change, because this line has running plans whose times depend on it.'
  );
}

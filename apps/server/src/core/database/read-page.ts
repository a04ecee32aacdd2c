import type { Page, PageQuery } from '@railhead/contracts';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import type { z } from 'zod';

import { InvalidFieldError } from '../errors/request-error.ts';

export interface PageOrder {
  /** The entity properties to sort by, most significant first; unique together. */
  readonly keySchema: z.ZodObject;
  readonly direction: 'ASC' | 'DESC';
}

function decodeCursor(cursor: string, keySchema: z.ZodObject): unknown[] {
  try {
    return Object.values(
      keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
    );
  } catch {
    throw new InvalidFieldError(
      'cursor',
      'The page cursor is not valid. Reload the list.'
    );
  }
}

function encodeCursor(row: unknown, keySchema: z.ZodObject): string {
  return Buffer.from(JSON.stringify(keySchema.parse(row))).toString(
    'base64url'
  );
}

/** Keyset pagination: with a matching index, the cost is independent of the table size. */
export async function readPage<Row extends ObjectLiteral>(
  builder: SelectQueryBuilder<Row>,
  { cursor, limit }: PageQuery,
  { keySchema, direction }: PageOrder
): Promise<Page<Row>> {
  const columns = Object.keys(keySchema.shape).map(
    (key) => `${builder.alias}.${key}`
  );
  for (const column of columns) builder.addOrderBy(column, direction);
  if (cursor) {
    const operator = direction === 'ASC' ? '>' : '<';
    builder.andWhere(`(${columns.join(', ')}) ${operator} (:...cursorValues)`, {
      cursorValues: decodeCursor(cursor, keySchema),
    });
  }

  const rows = await builder.limit(limit + 1).getMany();
  const items = rows.slice(0, limit);
  const hasNextPage = rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(items.at(-1), keySchema) : null,
  };
}

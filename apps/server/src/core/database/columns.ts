import { toKilometres, toMillimetres } from '@railhead/domain';
import { isNil } from 'es-toolkit';
import { Column, type ColumnOptions } from 'typeorm';

/** A property in km, stored as integer millimetres in the column `name`. */
export function ChainageColumn(
  name: string,
  options?: ColumnOptions
): PropertyDecorator {
  return Column('bigint', {
    ...options,
    name,
    transformer: {
      to: (km?: number | null) => (isNil(km) ? km : toMillimetres(km)),
      from: (mm: number | null) => (mm === null ? null : toKilometres(mm)),
    },
  });
}

/** An ISO 8601 property, stored as `timestamptz`. */
export function InstantColumn(options?: ColumnOptions): PropertyDecorator {
  return Column('timestamptz', {
    ...options,
    transformer: {
      to: (instant?: string | null) => instant,
      from: (date: Date | null) => date?.toISOString() ?? null,
    },
  });
}

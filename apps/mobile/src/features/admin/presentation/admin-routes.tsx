import { type TablePath, tablePathSchema } from '@railhead/contracts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { restrictToRoles } from '@/core/navigation/role-guard';

/** An administrator's route that passes its `id` parameter to `RecordScreen`. */
export function createRecordRoute(
  RecordScreen: ComponentType<{ readonly id: string }>
): ComponentType {
  function RecordRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <RecordScreen id={id} />;
  }
  return restrictToRoles(RecordRoute, ['admin']);
}

/** An administrator's route that passes its line and table to `TableScreen`. */
export function createTableRoute(
  TableScreen: ComponentType<{ readonly path: TablePath }>
): ComponentType {
  function TableRoute(): ReactNode {
    const { data: path } = tablePathSchema.safeParse(useLocalSearchParams());
    return path ? <TableScreen path={path} /> : <Redirect href="/lines" />;
  }
  return restrictToRoles(TableRoute, ['admin']);
}

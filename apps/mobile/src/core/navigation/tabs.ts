import type { Role } from '@railhead/contracts';

export const ROLE_TABS = {
  dispatcher: ['diagram', 'plans', 'orders', 'hazards', 'running'],
  unit: ['today', 'plans', 'orders'],
  inspector: ['diagram', 'report', 'my-reports'],
  driver: ['terminal', 'diagram', 'orders'],
  admin: ['lines', 'users', 'units', 'trains', 'seal'],
} as const satisfies Record<Role, readonly string[]>;

export type TabName = (typeof ROLE_TABS)[Role][number];

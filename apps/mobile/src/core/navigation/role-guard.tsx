import type { Role } from '@railhead/contracts';
import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';

import { useUser } from '../session/use-user';

/** Wraps a route, so that a link opened by any other role leads to that role's first tab. */
export function restrictToRoles(
  RouteScreen: ComponentType,
  roles: readonly Role[]
): ComponentType {
  return function RoleGuard() {
    const { role } = useUser();
    return role && roles.includes(role) ? (
      <RouteScreen />
    ) : (
      <Redirect href="/" />
    );
  };
}

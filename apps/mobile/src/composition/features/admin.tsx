import { trainSchema, unitSchema, userSchema } from '@railhead/contracts';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpLineRepository } from '@/features/admin/data/http-line-repository';
import { HttpRecordRepository } from '@/features/admin/data/http-record-repository';
import { HttpSealRepository } from '@/features/admin/data/http-seal-repository';
import {
  type AdminRepositories,
  AdminRepositoriesContext,
} from '@/features/admin/presentation/admin-repositories';
import { UnassignedUsersBadge } from '@/features/admin/presentation/components/unassigned-users-badge';

import type { FeatureWiring } from '../feature-wiring';

function AdminProvider({ children }: PropsWithChildren): ReactNode {
  const { api, uploadEncoder } = useUserDependencies();
  const [repositories] = useState<AdminRepositories>(() => ({
    lines: new HttpLineRepository(api, uploadEncoder),
    users: new HttpRecordRepository(api, '/users', userSchema),
    units: new HttpRecordRepository(api, '/units', unitSchema),
    trains: new HttpRecordRepository(api, '/trains', trainSchema),
    seals: new HttpSealRepository(api, uploadEncoder),
  }));
  return (
    <AdminRepositoriesContext value={repositories}>
      {children}
    </AdminRepositoriesContext>
  );
}

export const adminWiring: readonly FeatureWiring[] = [
  {
    roles: ['admin'],
    Provider: AdminProvider,
    tabBadges: { users: UnassignedUsersBadge },
  },
];

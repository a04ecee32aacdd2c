import { trainSchema, unitSchema, userSchema } from '@railhead/contracts';

import { HttpLineRepository } from '@/features/admin/data/http-line-repository';
import { HttpRecordRepository } from '@/features/admin/data/http-record-repository';
import { HttpSealRepository } from '@/features/admin/data/http-seal-repository';
import { AdminRepositoriesContext } from '@/features/admin/presentation/admin-repositories';
import { UnassignedUsersBadge } from '@/features/admin/presentation/components/unassigned-users-badge';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

const AdminProvider = createProvider(
  AdminRepositoriesContext,
  ({ api, uploadEncoder }) => ({
    lines: new HttpLineRepository(api, uploadEncoder),
    users: new HttpRecordRepository(api, '/users', userSchema),
    units: new HttpRecordRepository(api, '/units', unitSchema),
    trains: new HttpRecordRepository(api, '/trains', trainSchema),
    seals: new HttpSealRepository(api, uploadEncoder),
  })
);

export const adminWiring: readonly FeatureWiring[] = [
  {
    roles: ['admin'],
    Provider: AdminProvider,
    tabBadges: { users: UnassignedUsersBadge },
  },
];

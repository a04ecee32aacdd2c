import type { Role } from '@railhead/contracts';

import { OutboxBanner } from '@/features/outbox/presentation/components/outbox-banner';

import type { FeatureWiring } from '../feature-wiring';

export const OUTBOX_ROLES: readonly Role[] = [
  'dispatcher',
  'unit',
  'inspector',
  'driver',
];

export const outboxWiring: readonly FeatureWiring[] = [
  { roles: OUTBOX_ROLES, Banner: OutboxBanner },
];

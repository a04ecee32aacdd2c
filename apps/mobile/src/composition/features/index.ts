import type { Role } from '@railhead/contracts';

import type { FeatureWiring } from '../feature-wiring';
import { accountWiring } from './account';
import { adminWiring } from './admin';
import { alarmsWiring } from './alarms';
import { diagramWiring } from './diagram';
import { hazardsWiring } from './hazards';
import { ordersWiring } from './orders';
import { outboxWiring } from './outbox';
import { plansWiring } from './plans';
import { runningWiring } from './running';
import { terminalWiring } from './terminal';

/** A provider can use the providers before it. */
const FEATURES = [
  ...outboxWiring,
  ...terminalWiring,
  ...alarmsWiring,
  ...ordersWiring,
  ...hazardsWiring,
  ...plansWiring,
  ...runningWiring,
  ...adminWiring,
  ...accountWiring,
  ...diagramWiring,
];

export function listFeatures(role: Role | null): readonly FeatureWiring[] {
  return FEATURES.filter(
    ({ roles }) => !roles || (role && roles.includes(role))
  );
}

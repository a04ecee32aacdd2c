import type { FeatureWiring } from '../feature-wiring';

export const outboxWiring: readonly FeatureWiring[] = [];

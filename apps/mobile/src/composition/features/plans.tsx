import type { FeatureWiring } from '../feature-wiring';

export const plansWiring: readonly FeatureWiring[] = [];

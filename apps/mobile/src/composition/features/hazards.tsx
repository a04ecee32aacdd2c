import type { FeatureWiring } from '../feature-wiring';

export const hazardsWiring: readonly FeatureWiring[] = [];

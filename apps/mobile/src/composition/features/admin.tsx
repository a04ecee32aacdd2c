import type { FeatureWiring } from '../feature-wiring';

export const adminWiring: readonly FeatureWiring[] = [];

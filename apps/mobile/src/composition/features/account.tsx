import type { FeatureWiring } from '../feature-wiring';

export const accountWiring: readonly FeatureWiring[] = [];

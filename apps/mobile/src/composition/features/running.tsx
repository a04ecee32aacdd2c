import type { FeatureWiring } from '../feature-wiring';

export const runningWiring: readonly FeatureWiring[] = [];

import type { FeatureWiring } from '../feature-wiring';

export const alarmsWiring: readonly FeatureWiring[] = [];

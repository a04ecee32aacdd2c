import type { FeatureWiring } from '../feature-wiring';

export const ordersWiring: readonly FeatureWiring[] = [];

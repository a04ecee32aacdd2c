import type { FeatureWiring } from '../feature-wiring';

export const diagramWiring: readonly FeatureWiring[] = [];

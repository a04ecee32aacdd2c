import type { FeatureWiring } from '../feature-wiring';

export const terminalWiring: readonly FeatureWiring[] = [];

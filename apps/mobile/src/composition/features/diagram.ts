import { HttpTrainRepository } from '@/features/diagram/data/http-train-repository';
import { TrainRepositoryContext } from '@/features/diagram/presentation/train-repository-context';

import { createProvider } from '../create-provider';
import type { FeatureWiring } from '../feature-wiring';

export const diagramWiring: readonly FeatureWiring[] = [
  {
    roles: ['dispatcher'],
    Provider: createProvider(
      TrainRepositoryContext,
      ({ api }) => new HttpTrainRepository(api)
    ),
  },
];

import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { HttpTrainRepository } from '@/features/diagram/data/http-train-repository';
import { TrainRepositoryContext } from '@/features/diagram/presentation/train-repository-context';

import type { FeatureWiring } from '../feature-wiring';

function DiagramProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useUserDependencies();
  const [repository] = useState(() => new HttpTrainRepository(api));
  return (
    <TrainRepositoryContext value={repository}>
      {children}
    </TrainRepositoryContext>
  );
}

export const diagramWiring: readonly FeatureWiring[] = [
  { roles: ['dispatcher'], Provider: DiagramProvider },
];

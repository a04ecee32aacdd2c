import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { TrainRepository } from '../domain/train-repository';

export const [TrainRepositoryContext, useTrainRepository] =
  createRequiredContext<TrainRepository>('TrainRepositoryContext');

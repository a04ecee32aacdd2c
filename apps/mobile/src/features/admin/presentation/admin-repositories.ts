import type {
  CreateTrain,
  CreateUnit,
  CreateUser,
  Train,
  Unit,
  User,
} from '@railhead/contracts';

import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { LineRepository } from '../domain/line-repository';
import type { RecordRepository } from '../domain/record-repository';
import type { SealRepository } from '../domain/seal-repository';

export interface AdminRepositories {
  readonly lines: LineRepository;
  readonly users: RecordRepository<User, CreateUser>;
  readonly units: RecordRepository<Unit, CreateUnit>;
  readonly trains: RecordRepository<Train, CreateTrain>;
  readonly seals: SealRepository;
}

export const [AdminRepositoriesContext, useAdminRepositories] =
  createRequiredContext<AdminRepositories>('AdminRepositoriesContext');

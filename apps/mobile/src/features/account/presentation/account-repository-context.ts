import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { AccountRepository } from '../domain/account-repository';

export const [AccountRepositoryContext, useAccountRepository] =
  createRequiredContext<AccountRepository>('AccountRepositoryContext');

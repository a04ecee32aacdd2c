import { createRequiredContext } from '@/core/dependencies/create-required-context';

import type { PasskeyRepository } from '../domain/passkey-repository';

export const [PasskeyRepositoryContext, usePasskeyRepository] =
  createRequiredContext<PasskeyRepository>('PasskeyRepositoryContext');

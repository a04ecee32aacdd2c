import type { User } from '@railhead/contracts';

import { createRequiredContext } from '../dependencies/create-required-context';

/** The current profile of the signed-in user. */
export const [UserContext, useUser] =
  createRequiredContext<User>('UserContext');

import type { User } from '@railhead/contracts';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/api-client';
import type { Announcer } from '../feedback/announcer';
import type { LineSynchronizer } from '../live-line/line-synchronizer';
import type { Outbox } from '../outbox/outbox';
import type { AppSocket } from '../realtime/app-socket';
import type { AppDependencies } from './app-dependencies';
import { createRequiredContext } from './create-required-context';

/** Rebuilt for each session, and when the user's role, line or unit changes. */
export interface UserDependencies extends AppDependencies {
  readonly user: Pick<User, 'id' | 'role' | 'lineId' | 'unitId'>;
  /** For requests that bypass `api`, such as images. */
  readonly token: string;
  readonly api: ApiClient;
  readonly socket: AppSocket;
  readonly queryClient: QueryClient;
  readonly lineSynchronizer: LineSynchronizer;
  readonly announcer: Announcer;
  readonly outbox: Outbox;
}

export const [UserDependenciesProvider, useUserDependencies] =
  createRequiredContext<UserDependencies>('UserDependenciesProvider');

import type { AppAdapters } from '@/core/adapters/app-adapters';
import { ApiClient } from '@/core/api/api-client';
import type { AppDependencies } from '@/core/dependencies/app-dependencies';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';
import { Announcer } from '@/core/feedback/announcer';
import { createConfirmationStore } from '@/core/feedback/confirmation-store';
import { createSnackbarStore } from '@/core/feedback/snackbar-store';
import { LineCache } from '@/core/live-line/line-cache';
import { LineSynchronizer } from '@/core/live-line/line-synchronizer';
import { Outbox } from '@/core/outbox/outbox';
import { createQueryClient, reloadQueries } from '@/core/queries/query-client';
import { createAppSocket } from '@/core/realtime/app-socket';
import {
  createSessionStore,
  type SignedInState,
} from '@/core/session/session-store';

export function createDependencies(adapters: AppAdapters): AppDependencies {
  return {
    ...adapters,
    publicApi: new ApiClient({ serverUrl: adapters.serverUrl }),
    sessionStore: createSessionStore(adapters),
    snackbarStore: createSnackbarStore(),
    confirmationStore: createConfirmationStore(),
  };
}

export function createUserDependencies(
  dependencies: AppDependencies,
  { token, user, api }: SignedInState
): UserDependencies {
  const { serverUrl, clock, fileStorage } = dependencies;
  const socket = createAppSocket(serverUrl, token);
  const queryClient = createQueryClient();
  const cacheKey = ['line', user.id, user.lineId, user.role].join(':');
  const lineSynchronizer = new LineSynchronizer({
    lineId: user.lineId,
    api,
    socket,
    clock,
    cache: new LineCache(fileStorage, cacheKey),
    onSynchronized: () => void reloadQueries(queryClient),
  });
  const announcer = new Announcer(dependencies);
  const outbox = new Outbox({
    ...dependencies,
    user,
    api,
    socket,
    getServerNowMs: () => lineSynchronizer.getServerNowMs(),
  });
  outbox.watchSentItems(() => void reloadQueries(queryClient));
  return {
    ...dependencies,
    user,
    token,
    api,
    socket,
    queryClient,
    lineSynchronizer,
    announcer,
    outbox,
  };
}

import { QueryClientProvider } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { AppButton, ErrorState, LoadingState } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import {
  type UserDependencies,
  UserDependenciesProvider,
  useUserDependencies,
} from '@/core/dependencies/user-dependencies';
import { NetworkError } from '@/core/errors/app-error';
import { formatMessage } from '@/core/i18n/format-message';
import { useLineSync } from '@/core/live-line/use-live-line';
import { maintainConnection } from '@/core/realtime/app-socket';
import type { SignedInState } from '@/core/session/session-store';
import { UserContext } from '@/core/session/use-user';

import { createUserDependencies } from './create-dependencies';

function startUserServices(dependencies: UserDependencies): () => void {
  const {
    user,
    lineSynchronizer,
    sessionStore,
    confirmationStore,
    announcer,
    queryClient,
    outbox,
  } = dependencies;
  void lineSynchronizer.restoreCache();
  const closeConnection =
    user.role &&
    maintainConnection({
      ...dependencies,
      onRefused: sessionStore.getState().refreshUser,
    });
  const stopSending = outbox.startSending();
  return () => {
    stopSending();
    closeConnection?.();
    announcer.cancelAll();
    confirmationStore.getState().dismissRequest();
    queryClient.clear();
  };
}

/** Renders `children` once the user's line is available, from the cache or the server. */
function LineLoader({ children }: PropsWithChildren): ReactNode {
  const { user, lineSynchronizer, sessionStore } = useUserDependencies();
  const { isLoaded, isOffline, error } = useLineSync((state) => ({
    isLoaded: state.liveLine !== null,
    isOffline: state.connection === 'offline',
    error: state.error,
  }));

  if (user.lineId === null || isLoaded) return children;
  if (!isOffline) return <LoadingState />;
  return (
    <ErrorState
      error={error ?? new NetworkError()}
      onRetry={() => lineSynchronizer.refreshSnapshot()}
    >
      <AppButton
        variant="text"
        label={formatMessage('common.signOut')}
        onPress={sessionStore.getState().signOut}
      />
    </ErrorState>
  );
}

/** Owns the dependencies of one session. Remount it to rebuild them. */
export function UserScope({
  session,
  children,
}: PropsWithChildren<{ readonly session: SignedInState }>): ReactNode {
  const appDependencies = useDependencies();
  const [dependencies] = useState(() =>
    createUserDependencies(appDependencies, session)
  );
  useEffect(() => startUserServices(dependencies), [dependencies]);

  return (
    <UserContext value={session.user}>
      <UserDependenciesProvider value={dependencies}>
        <QueryClientProvider client={dependencies.queryClient}>
          <LineLoader>{children}</LineLoader>
        </QueryClientProvider>
      </UserDependenciesProvider>
    </UserContext>
  );
}

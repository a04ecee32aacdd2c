import type { StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '../adapters/app-adapters';
import type { ApiClient } from '../api/api-client';
import type { ConfirmationStore } from '../feedback/confirmation-store';
import type { SnackbarStore } from '../feedback/snackbar-store';
import type { SessionStore } from '../session/session-store';
import { createRequiredContext } from './create-required-context';

/** Created once, and available before sign-in. */
export interface AppDependencies extends AppAdapters {
  /** Sends no token. */
  readonly publicApi: ApiClient;
  readonly sessionStore: StoreApi<SessionStore>;
  readonly snackbarStore: StoreApi<SnackbarStore>;
  readonly confirmationStore: StoreApi<ConfirmationStore>;
}

export const [DependenciesProvider, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesProvider');

import { type Session, userSchema } from '@railhead/contracts';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '../adapters/app-adapters';
import { ApiClient } from '../api/api-client';
import { readCachedJson } from '../storage/read-cached-json';

const USER_KEY = 'session:user';

/** `restored` is a session read from storage at launch. */
type SessionOrigin = 'code' | 'passkey' | 'restored';

export interface SignedInState extends Session {
  readonly status: 'signedIn';
  readonly origin: SessionOrigin;
  /** Sends only this session's token, even after another user signs in. */
  readonly api: ApiClient;
}

type SessionState =
  | { readonly status: 'restoring' }
  | { readonly status: 'signedOut'; readonly reason?: string }
  | SignedInState;

export interface SessionStore {
  readonly state: SessionState;
  /** Opens the stored session, without waiting for the server. */
  readonly restoreSession: () => Promise<void>;
  readonly startSession: (
    session: Session,
    origin: SessionOrigin
  ) => Promise<void>;
  readonly refreshUser: () => Promise<void>;
  readonly signOut: () => Promise<void>;
}

export function createSessionStore({
  serverUrl,
  tokenStorage,
  keyValueStorage,
}: Pick<
  AppAdapters,
  'serverUrl' | 'tokenStorage' | 'keyValueStorage'
>): StoreApi<SessionStore> {
  return createStore<SessionStore>()((set, get) => {
    function isCurrentToken(token: string): boolean {
      const { state } = get();
      return state.status === 'signedIn' && state.token === token;
    }

    function openSession(
      { token, user }: Session,
      origin: SessionOrigin
    ): void {
      const api = new ApiClient({
        serverUrl,
        token,
        onUnauthorized: (error) => void closeSession(token, error.message),
      });
      set({ state: { status: 'signedIn', origin, token, user, api } });
    }

    async function closeSession(token: string, reason?: string): Promise<void> {
      if (!isCurrentToken(token)) return;
      set({ state: { status: 'signedOut', reason } });
      await Promise.all([
        tokenStorage.deleteToken(),
        keyValueStorage.deleteItem(USER_KEY),
      ]);
    }

    return {
      state: { status: 'restoring' },

      restoreSession: async () => {
        // The keystore can become unreadable, for example after a device restore.
        const token = await tokenStorage.readToken().catch(() => null);
        const user = await readCachedJson(
          keyValueStorage,
          USER_KEY,
          userSchema
        );
        if (!token || !user) return set({ state: { status: 'signedOut' } });
        openSession({ token, user }, 'restored');
        await get().refreshUser();
      },

      startSession: async (session, origin) => {
        await keyValueStorage.writeItem(USER_KEY, JSON.stringify(session.user));
        await tokenStorage.writeToken(session.token);
        openSession(session, origin);
      },

      refreshUser: async () => {
        const { state } = get();
        if (state.status !== 'signedIn') return;
        const user = await state.api
          .getJson('/me', userSchema)
          .unwrapOr(state.user);
        if (!isCurrentToken(state.token) || isEqual(user, state.user)) return;
        set({ state: { ...state, user } });
        await keyValueStorage.writeItem(USER_KEY, JSON.stringify(user));
      },

      signOut: async () => {
        const { state } = get();
        if (state.status !== 'signedIn') return;
        await closeSession(state.token);
        await state.api.sendRequest({
          method: 'DELETE',
          path: '/me/session',
          responseSchema: z.unknown(),
        });
      },
    };
  });
}

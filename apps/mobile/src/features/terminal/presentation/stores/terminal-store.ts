import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/core/adapters/system';

import type { FixRepository } from '../../domain/fix-repository';
import { startFormerTrainUploads } from '../../domain/former-train-uploads';
import {
  type SharingDependencies,
  SharingSession,
  type SharingState,
} from '../../domain/sharing-session';

export interface TerminalStore extends SharingState {
  /** Shares the position of the device as that of `trainId`. */
  startSharing(trainId: string): Unsubscribe;
  /** Sends the fixes that a change of train left on the device. */
  startFormerTrainUploads(ownTrainId: string | undefined): Unsubscribe;
  retryLocation(): void;
}

const IDLE_STATE: SharingState = {
  access: 'pending',
  position: null,
  hasOwnPosition: false,
  newestReading: null,
  hasStorageFailure: false,
};

export function createTerminalStore(
  dependencies: SharingDependencies,
  repository: FixRepository
): StoreApi<TerminalStore> {
  let session: SharingSession | null = null;
  return createStore<TerminalStore>((setState) => ({
    ...IDLE_STATE,

    startSharing(trainId) {
      session = new SharingSession({
        ...dependencies,
        repository,
        trainId,
        // A change that alters nothing must not make the warnings recompute.
        onChange: (change) =>
          setState((state) =>
            shallow(state, { ...state, ...change }) ? state : change
          ),
      });
      const stopSession = session.startSession();
      return () => {
        stopSession();
        session = null;
        setState(IDLE_STATE);
      };
    },

    startFormerTrainUploads: (ownTrainId) =>
      startFormerTrainUploads({
        ...dependencies,
        repository,
        ownTrainId,
        onStorageFailure: () => setState({ hasStorageFailure: true }),
      }),

    retryLocation: () => void session?.watcher.checkAccess(),
  }));
}

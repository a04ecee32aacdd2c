import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { ServerFixRepository } from '@/features/terminal/data/server-fix-repository';
import { createTerminalStore } from '@/features/terminal/presentation/stores/terminal-store';
import {
  TerminalStoreContext,
  useOwnTrain,
} from '@/features/terminal/presentation/use-terminal';

import type { FeatureWiring } from '../feature-wiring';

function TerminalProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useUserDependencies();
  const { socket, api, system } = dependencies;
  const [store] = useState(() =>
    createTerminalStore(dependencies, new ServerFixRepository(socket, api))
  );
  const trainId = useOwnTrain()?.id;

  useEffect(() => system.acquireWakeLock(), [system]);
  useEffect(() => {
    if (trainId) return store.getState().startSharing(trainId);
  }, [store, trainId]);
  useEffect(
    () => store.getState().startFormerTrainUploads(trainId),
    [store, trainId]
  );

  return <TerminalStoreContext value={store}>{children}</TerminalStoreContext>;
}

export const terminalWiring: readonly FeatureWiring[] = [
  { roles: ['driver'], Provider: TerminalProvider },
];

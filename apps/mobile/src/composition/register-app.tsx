import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppAdapters } from '@/core/adapters/app-adapters';
import { DependenciesProvider } from '@/core/dependencies/app-dependencies';

import { createDependencies } from './create-dependencies';
import { useReloadOnRemount } from './use-reload-on-remount';

export function registerApp(adapters: AppAdapters): void {
  const dependencies = createDependencies(adapters);
  const routes = require.context('../app');
  void preventAutoHideAsync();
  registerRootComponent(function AppRoot() {
    useReloadOnRemount();
    return (
      <DependenciesProvider value={dependencies}>
        <ExpoRoot context={routes} />
      </DependenciesProvider>
    );
  });
}

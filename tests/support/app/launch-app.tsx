import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { createDependencies } from '@/composition/create-dependencies';
import { DependenciesProvider } from '@/core/dependencies/app-dependencies';
import { createSessionStore } from '@/core/session/session-store';

import { FakeClock } from '../fake-clock.ts';
import { startTcpProxy } from '../tcp-proxy.ts';
import { createTestAdapters } from './test-adapters.tsx';

const routes = getMockContext('apps/mobile/src/app');
// A first load blocks for long enough to time out open sockets, so it precedes every test.
routes.keys().forEach((key) => routes(key));

const openProxies = [];

afterEach(() => openProxies.splice(0).forEach((proxy) => proxy.close()));

function renderApp(adapters, location) {
  return render(
    <DependenciesProvider value={createDependencies(adapters)}>
      <ExpoRoot context={routes} location={location} />
    </DependenciesProvider>
  );
}

/**
 * Renders the whole app on a new device, signed in as `session` unless it is
 * null. `prepareAdapters` can change the stand-ins before the first render.
 */
export async function launchApp(
  server,
  session,
  { location = '/', prepareAdapters } = {}
) {
  const link = await startTcpProxy(server.url);
  openProxies.push(link);
  const clock = new FakeClock(server.getNowMs());
  const adapters = createTestAdapters({ serverUrl: link.url, clock });
  if (session)
    await createSessionStore(adapters)
      .getState()
      .startSession(session, 'restored');
  await prepareAdapters?.(adapters);
  await renderApp(adapters, location);

  return {
    adapters,
    link,
    goOffline: link.cutLink,
    async goOnline() {
      link.restoreLink();
      await act(() => adapters.system.emitNetworkRestored());
    },
    /** Keeps only what the device has stored. */
    async restartApp(newLocation = '/') {
      await screen.unmount();
      await renderApp(adapters, newLocation);
    },
    /** Advances the clocks of the device and the server together. */
    async advanceTime(durationMs) {
      clock.nowMs += durationMs;
      await server.advanceTime(durationMs);
      await act(() => clock.advanceTime(0));
    },
  };
}

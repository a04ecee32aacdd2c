import { addNetworkStateListener } from 'expo-network';

import { sharedSystem } from '@/platform/shared/shared-system';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test.each([
  [['NONE'], 0],
  [['CELLULAR', 'CELLULAR'], 1],
  [['CELLULAR', 'NONE', 'CELLULAR'], 2],
  [['WIFI', 'CELLULAR'], 2],
])('the networks %j report %i restorations', (types, expectedCount) => {
  const listener = jest.fn();
  sharedSystem.watchNetworkRestored(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  for (const type of types) emitState({ type, isConnected: type !== 'NONE' });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

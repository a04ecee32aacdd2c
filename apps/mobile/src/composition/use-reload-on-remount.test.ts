import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { useReloadOnRemount } from './use-reload-on-remount';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test('only a second mount on Android reloads the app', async () => {
  const { unmount } = await renderHook(useReloadOnRemount);
  await unmount();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await renderHook(useReloadOnRemount);

  expect(reloadAppAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0
  );
});

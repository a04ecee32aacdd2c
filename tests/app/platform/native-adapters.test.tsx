import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import * as Passkeys from 'react-native-passkeys';

import { lightTheme } from '@/core/theme/theme';
import { ThemeScope } from '@/core/theme/theme-scope';
import { createNativeAdapters } from '@/platform/native/create-native-adapters';

import { pressButton } from '../../support/app/user-actions.ts';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 'max' },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const adapters = createNativeAdapters('https://railhead.example.com');

async function selectInPicker(date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
    return;
  }
  const [, picker] = await screen.findAllByLabelText('Start');
  await fireEvent(picker, 'valueChange', {}, date);
  await pressButton('Done');
}

test('importing the browser adapters uses no browser global', () => {
  expect(() =>
    jest.requireActual('@/platform/browser/create-browser-adapters')
  ).not.toThrow();
});

test('audio is exempt from silent mode', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true })
  );
});

test('a finished tone releases its player', async () => {
  const player = {
    addListener: jest.fn(() => ({ remove() {} })),
    play() {},
    remove() {},
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const playback = adapters.soundPlayer.playSound('alarm');

  player.addListener.mock.lastCall[1]({ didJustFinish: true });

  expect(player.release).toHaveBeenCalled();
  await playback;
});

test('the token stays readable while the device is locked', async () => {
  await adapters.tokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a notification uses a channel of the highest importance', async () => {
  await adapters.notifier.showNotification({ title: 'Order', body: 'Stop' });

  const [{ trigger }] = scheduleNotificationAsync.mock.lastCall;
  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    trigger.channelId,
    expect.objectContaining({ importance: 'max' })
  );
});

test.each([
  ['Android', new Error('UserCancelled')],
  ['iOS', Object.assign(new Error('1001'), { code: 'ERR_USER_CANCELLED' })],
])(
  'a passkey prompt cancelled on %s resolves with null',
  async (_name, error) => {
    Passkeys.get.mockRejectedValue(error);

    expect(await adapters.passkeyAuthenticator.getAssertion({})).toBeNull();
  }
);

test.each([
  ['date', '2027-01-08', '2027-02-03'],
  ['time', '09:00', '23:45'],
])('the %s picker confirms wall-clock text', async (mode, value, expected) => {
  const onConfirm = jest.fn();
  await render(
    <ThemeScope theme={lightTheme}>
      <PaperProvider>
        <adapters.DateTimePicker
          mode={mode}
          label="Start"
          value={value}
          onConfirm={onConfirm}
          onDismiss={jest.fn()}
        />
      </PaperProvider>
    </ThemeScope>
  );

  await selectInPicker(new Date(2027, 1, 3, 23, 45));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

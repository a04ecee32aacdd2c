import { once } from 'es-toolkit/function';
import * as Notifications from 'expo-notifications';

import type { LocalNotifier } from '@/core/adapters/feedback';
import { formatMessage } from '@/core/i18n/format-message';

const CHANNEL_ID = 'orders-and-alarms';

const promptOnce = once(() => Notifications.requestPermissionsAsync());

/** Creates the Android channel if it is missing. Does nothing on iOS. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: formatMessage('device.notificationChannel'),
    importance: Notifications.AndroidImportance.MAX,
  });
}

export const notifier: LocalNotifier = {
  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    const { status } = await Notifications.getPermissionsAsync();
    if (status !== 'granted') await promptOnce();
  },

  async showNotification({ title, body }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};

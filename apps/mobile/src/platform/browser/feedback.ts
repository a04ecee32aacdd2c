import { Vibration } from 'react-native';

import type {
  HapticPattern,
  Haptics,
  LocalNotifier,
} from '@/core/adapters/feedback';

/** Alternating durations of vibration and pause. */
const VIBRATION_PATTERNS_MS: Record<HapticPattern, number[]> = {
  confirm: [40],
  warning: [200, 100, 200],
  alarm: [500, 200, 500, 200, 500],
};

export const haptics: Haptics = {
  playPattern: (pattern) => Vibration.vibrate(VIBRATION_PATTERNS_MS[pattern]),
};

/** Phone browsers lack the `Notification` constructor, or throw from it. */
function supportsNotifications(): boolean {
  return 'Notification' in window && !navigator.userAgent.includes('Android');
}

export const notifier: LocalNotifier = {
  async requestPermission() {
    // Not awaited: the prompt is not modal, so it may never be answered.
    if (supportsNotifications()) void Notification.requestPermission();
  },
  async showNotification({ title, body }) {
    if (!supportsNotifications()) return;
    const notification = new Notification(title, { body });
    notification.onclick = () => window.focus();
  },
};

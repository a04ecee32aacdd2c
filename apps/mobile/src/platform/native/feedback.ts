import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticPattern, Haptics } from '@/core/adapters/feedback';

const ALARM_VIBRATION_MS = 1000;

const HAPTIC_PLAYERS: Record<HapticPattern, () => void> = {
  confirm: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  // A haptic tap cannot be felt through work clothes.
  alarm: () => Vibration.vibrate(ALARM_VIBRATION_MS),
};

export const haptics: Haptics = {
  playPattern: (pattern) => HAPTIC_PLAYERS[pattern](),
};

/** Makes tones and speech audible in silent mode and in the background. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // The other modes need audio focus, which a background app can be refused.
    interruptionMode: 'mixWithOthers',
  });
}

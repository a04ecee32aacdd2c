import { createAudioPlayer } from 'expo-audio';

import type { SoundName, SoundPlayer } from '@/core/adapters/feedback';
import type { Clock } from '@/core/adapters/system';

const SOUND_ASSETS: Record<SoundName, number> = {
  order: require('../../../assets/sounds/order.wav'),
  warning: require('../../../assets/sounds/warning.wav'),
  alarm: require('../../../assets/sounds/alarm.wav'),
};

/** Longer than every tone. A tone that a phone call interrupts never finishes. */
const PLAYBACK_TIMEOUT_MS = 4000;

function playSound(name: SoundName, clock: Clock): Promise<void> {
  return new Promise((resolve) => {
    // Deactivating the audio session would cut off the speech after the tone.
    const player = createAudioPlayer(SOUND_ASSETS[name], {
      keepAudioSessionActive: true,
    });
    const finishPlayback = (): void => {
      cancelTimeout();
      subscription.remove();
      player.remove();
      player.release();
      resolve();
    };
    const cancelTimeout = clock.scheduleTimeout(
      finishPlayback,
      PLAYBACK_TIMEOUT_MS
    );
    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ didJustFinish, error }) => {
        if (didJustFinish || error) finishPlayback();
      }
    );
    player.play();
  });
}

export function createSoundPlayer(clock: Clock): SoundPlayer {
  return { playSound: (name) => playSound(name, clock) };
}

import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '@/core/adapters/feedback';
import type { Clock } from '@/core/adapters/system';

/**
 * Up to 3,000 characters, ending at a word boundary where there is one. Android
 * drops an utterance over 4,000 characters without calling back.
 */
const UTTERANCE_PATTERN = /.{1,3000}(?=\s|$)|.{1,3000}/gs;

/** An interrupted speech engine never calls back, which would block later speech. */
const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_MS_PER_CHARACTER = 400;

function speakUtterance(
  text: string,
  signal: AbortSignal,
  clock: Clock
): Promise<void> {
  return new Promise((resolve) => {
    const finishUtterance = (): void => {
      cancelTimeout();
      signal.removeEventListener('abort', finishUtterance);
      resolve();
    };
    const cancelTimeout = clock.scheduleTimeout(
      finishUtterance,
      BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER
    );
    signal.addEventListener('abort', finishUtterance);
    Speech.speak(text, {
      // The session that `configureAudioSession` exempts from silent mode.
      useApplicationAudioSession: true,
      onDone: finishUtterance,
      onStopped: finishUtterance,
      onError: finishUtterance,
    });
  });
}

export function createSpeechSynthesizer(clock: Clock): SpeechSynthesizer {
  let abortController = new AbortController();
  return {
    async speakText(text) {
      const { signal } = abortController;
      for (const utterance of text.match(UTTERANCE_PATTERN) ?? []) {
        if (signal.aborted) return;
        await speakUtterance(utterance, signal, clock);
      }
    },
    stopSpeech() {
      abortController.abort();
      abortController = new AbortController();
      return Speech.stop();
    },
  };
}

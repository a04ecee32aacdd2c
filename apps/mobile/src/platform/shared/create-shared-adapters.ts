import type { AppAdapters } from '@/core/adapters/app-adapters';
import type { Clock } from '@/core/adapters/system';

import { filePicker } from './file-picker';
import { imagePicker } from './image-picker';
import { createSoundPlayer } from './sound-player';
import { createSpeechSynthesizer } from './speech-synthesizer';

/** The adapters whose libraries work alike on a device and in a browser. */
export function createSharedAdapters(
  clock: Clock
): Pick<
  AppAdapters,
  'clock' | 'speech' | 'soundPlayer' | 'filePicker' | 'imagePicker'
> {
  return {
    clock,
    speech: createSpeechSynthesizer(clock),
    soundPlayer: createSoundPlayer(clock),
    filePicker,
    imagePicker,
  };
}

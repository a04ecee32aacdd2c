import type { AppAdapters } from '@/core/adapters/app-adapters';

import { filePicker } from './file-picker';
import { imagePicker } from './image-picker';
import { soundPlayer } from './sound-player';
import { createSpeechSynthesizer } from './speech-synthesizer';
import { systemClock } from './system-clock';

/** The adapters whose libraries work alike on a device and in a browser. */
export function createSharedAdapters(): Pick<
  AppAdapters,
  'clock' | 'speech' | 'soundPlayer' | 'filePicker' | 'imagePicker'
> {
  return {
    clock: systemClock,
    speech: createSpeechSynthesizer(),
    soundPlayer,
    filePicker,
    imagePicker,
  };
}

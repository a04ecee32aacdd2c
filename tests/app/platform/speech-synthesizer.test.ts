import * as Speech from 'expo-speech';

import { createSpeechSynthesizer } from '@/platform/shared/speech-synthesizer';
import { systemClock } from '@/platform/shared/system-clock';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ANDROID_MAX_LENGTH = 4000;

beforeEach(() => {
  Speech.speak.mockReset();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['with spaces', 'Stop at once. '.repeat(600)],
  ['without spaces', '立即停车'.repeat(2000)],
])(
  'long text %s is spoken whole within the Android limit',
  async (_name, text) => {
    Speech.speak.mockImplementation((_text, { onDone }) => onDone());

    await createSpeechSynthesizer(systemClock).speakText(text);

    const acceptedUtterances = Speech.speak.mock.calls
      .map(([utterance]) => utterance)
      .filter((utterance) => utterance.length <= ANDROID_MAX_LENGTH);
    expect(acceptedUtterances.join('')).toBe(text);
  }
);

test('stopping drops the rest of a long text', async () => {
  const speech = createSpeechSynthesizer(systemClock);
  const pendingSpeech = speech.speakText('Stop at once. '.repeat(600));

  await speech.stopSpeech();
  await pendingSpeech;

  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test('text is spoken after an earlier stop', async () => {
  const speech = createSpeechSynthesizer(systemClock);
  await speech.stopSpeech();

  void speech.speakText('Zone ahead');

  expect(Speech.speak).toHaveBeenCalledWith('Zone ahead', expect.anything());
});

test('speech resolves when the engine never calls back', async () => {
  const pendingSpeech =
    createSpeechSynthesizer(systemClock).speakText('Zone ahead');

  jest.runOnlyPendingTimers();

  await expect(pendingSpeech).resolves.toBeUndefined();
});

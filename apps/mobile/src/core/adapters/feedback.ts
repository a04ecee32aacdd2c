export interface SpeechSynthesizer {
  /** Resolves when the utterance has finished, failed or been stopped. */
  speakText(text: string): Promise<void>;
  stopSpeech(): Promise<void>;
}

export type SoundName = 'order' | 'warning' | 'alarm';

export interface SoundPlayer {
  /** Resolves when the tone has ended or failed. Ignores the silent switch. */
  playSound(name: SoundName): Promise<void>;
}

export type HapticPattern = 'confirm' | 'warning' | 'alarm';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface LocalNotifier {
  requestPermission(): Promise<void>;
  showNotification(content: {
    readonly title: string;
    readonly body: string;
  }): Promise<void>;
}

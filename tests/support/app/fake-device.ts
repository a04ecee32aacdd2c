import { randomUUID } from 'node:crypto';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakeSystem() {
  const foregroundListeners = new Set();
  const networkListeners = new Set();
  let isInForeground = true;
  const system = {
    wakeLockCount: 0,
    openSettingsCount: 0,
    dialledNumbers: [],
    createUuid: () => randomUUID(),
    // Differs from the zone of the test line, to expose any use of local time.
    getTimeZone: () => 'Europe/London',
    isInForeground: () => isInForeground,
    watchForeground: (listener) => addListener(foregroundListeners, listener),
    watchNetworkRestored: (listener) => addListener(networkListeners, listener),
    acquireWakeLock() {
      system.wakeLockCount++;
      return () => void system.wakeLockCount--;
    },
    openSettings: () => void system.openSettingsCount++,
    dialPhoneNumber: (phone) => void system.dialledNumbers.push(phone),
    emitForeground(value) {
      isInForeground = value;
      for (const listener of [...foregroundListeners]) listener(value);
    },
    emitNetworkRestored() {
      for (const listener of [...networkListeners]) listener();
    },
  };
  return system;
}

export function createFakeLocationSource() {
  const source = {
    permission: 'granted',
    /** One `{listener, continueInBackground}` for each active watcher. */
    watchers: new Set(),
    requestPermission: async () => source.permission,
    watchLocation: async (listener, options) =>
      addListener(source.watchers, { listener, ...options }),
    emitReading(reading) {
      for (const { listener } of [...source.watchers]) listener(reading);
    },
  };
  return source;
}

/** Speech, sounds, haptics and notifications that finish at once and are recorded. */
export function createRecordingFeedback() {
  const speech = {
    spokenTexts: [],
    stopCount: 0,
    speakText: async (text) => void speech.spokenTexts.push(text),
    stopSpeech: async () => void speech.stopCount++,
  };
  const soundPlayer = {
    playedSounds: [],
    playSound: async (name) => void soundPlayer.playedSounds.push(name),
  };
  const haptics = {
    playedPatterns: [],
    playPattern: (pattern) => void haptics.playedPatterns.push(pattern),
  };
  const notifier = {
    notifications: [],
    requestPermission: async () => {},
    showNotification: async (content) =>
      void notifier.notifications.push(content),
  };
  return { speech, soundPlayer, haptics, notifier };
}

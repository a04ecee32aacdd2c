import { Platform } from 'react-native';

import type { AppAdapters } from '@/core/adapters/app-adapters';

import { createSharedAdapters } from '../shared/create-shared-adapters';
import { systemClock } from '../shared/system-clock';
import { createBackgroundClock } from './background-clock';
import { NativeDateTimePicker } from './date-time-picker';
import { deviceSystem } from './device-system';
import { documentExporter } from './document-exporter';
import { configureAudioSession, haptics } from './feedback';
import { createAttachmentStorage, createFileStorage } from './file-storage';
import { createLocationSource } from './location-source';
import { notifier } from './notifier';
import { passkeyAuthenticator } from './passkey-authenticator';
import { keyValueStorage, tokenStorage } from './storage';
import { uploadEncoder } from './upload-encoder';

export function createNativeAdapters(serverUrl: string): AppAdapters {
  configureAudioSession().catch(console.warn);
  const clock =
    Platform.OS === 'android'
      ? createBackgroundClock(deviceSystem)
      : systemClock;
  return {
    ...createSharedAdapters(clock),
    serverUrl,
    system: deviceSystem,
    tokenStorage,
    keyValueStorage,
    fileStorage: createFileStorage(),
    attachmentStorage: createAttachmentStorage(),
    locationSource: createLocationSource(),
    haptics,
    notifier,
    uploadEncoder,
    documentExporter,
    passkeyAuthenticator,
    DateTimePicker: NativeDateTimePicker,
  };
}

import type { AppAdapters } from '@/core/adapters/app-adapters';

import { createSharedAdapters } from '../shared/create-shared-adapters';
import { systemClock } from '../shared/system-clock';
import { uploadEncoder } from './blobs';
import { BrowserDateTimePicker } from './date-time-picker';
import { deviceSystem } from './device-system';
import { documentExporter } from './document-exporter';
import { haptics, notifier } from './feedback';
import { locationSource } from './location-source';
import { passkeyAuthenticator } from './passkey-authenticator';
import {
  createAttachmentStorage,
  createIndexedDbStorage,
  tokenStorage,
} from './storage';

export function createBrowserAdapters(): AppAdapters {
  return {
    ...createSharedAdapters(systemClock),
    serverUrl: window.location.origin,
    system: deviceSystem,
    tokenStorage,
    keyValueStorage: createIndexedDbStorage('railhead-values'),
    fileStorage: createIndexedDbStorage('railhead-files'),
    attachmentStorage: createAttachmentStorage(),
    locationSource,
    haptics,
    notifier,
    uploadEncoder,
    documentExporter,
    passkeyAuthenticator,
    DateTimePicker: BrowserDateTimePicker,
  };
}

import { TextInput } from 'react-native';

import { FakeClock } from '../fake-clock.ts';
import {
  createFakeLocationSource,
  createFakeSystem,
  createRecordingFeedback,
} from './fake-device.ts';
import {
  createRecordingDocumentExporter,
  createScriptedPickers,
  nodeUploadEncoder,
} from './fake-files.ts';
import {
  createMemoryAttachmentStorage,
  createMemoryStorage,
  createMemoryTokenStorage,
} from './fake-storage.ts';

/** Confirms the text given to `fireEvent.changeText`. */
function TextDateTimePicker({ value, onConfirm, onDismiss }) {
  return (
    <TextInput
      testID="date-time-picker"
      value={value}
      onChangeText={onConfirm}
      onBlur={onDismiss}
    />
  );
}

/** In-memory `AppAdapters` for one device. Render with them again to restart the app. */
export function createTestAdapters({ serverUrl, ...overrides }) {
  return {
    serverUrl,
    clock: new FakeClock(),
    system: createFakeSystem(),
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    fileStorage: createMemoryStorage(),
    attachmentStorage: createMemoryAttachmentStorage(),
    locationSource: createFakeLocationSource(),
    ...createRecordingFeedback(),
    ...createScriptedPickers(),
    uploadEncoder: nodeUploadEncoder,
    documentExporter: createRecordingDocumentExporter(),
    passkeyAuthenticator: { isSupported: () => false },
    DateTimePicker: TextDateTimePicker,
    ...overrides,
  };
}

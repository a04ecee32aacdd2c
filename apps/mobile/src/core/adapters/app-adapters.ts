import type { ComponentType } from 'react';

import type { DateTimePicker } from './date-time-input';
import type {
  Haptics,
  LocalNotifier,
  SoundPlayer,
  SpeechSynthesizer,
} from './feedback';
import type {
  AttachmentStorage,
  DocumentExporter,
  FilePicker,
  ImagePicker,
  UploadEncoder,
} from './files';
import type { LocationSource } from './location';
import type { PasskeyAuthenticator } from './passkeys';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { Clock, DeviceSystem } from './system';

/** Everything that an entry point passes to `registerApp`. */
export interface AppAdapters {
  /** The origin of the server, without `/api`. */
  readonly serverUrl: string;
  readonly clock: Clock;
  readonly system: DeviceSystem;
  readonly tokenStorage: TokenStorage;
  /** For small values: Android limits this storage to 6 MB in total. */
  readonly keyValueStorage: KeyValueStorage;
  /** For large values, such as an alignment or buffered fixes. */
  readonly fileStorage: KeyValueStorage;
  readonly attachmentStorage: AttachmentStorage;
  readonly locationSource: LocationSource;
  readonly speech: SpeechSynthesizer;
  readonly soundPlayer: SoundPlayer;
  readonly haptics: Haptics;
  readonly notifier: LocalNotifier;
  readonly filePicker: FilePicker;
  readonly imagePicker: ImagePicker;
  readonly uploadEncoder: UploadEncoder;
  readonly documentExporter: DocumentExporter;
  readonly passkeyAuthenticator: PasskeyAuthenticator;
  readonly DateTimePicker: DateTimePicker;
  /** Rendered below the sign-in form. */
  readonly SignInFooter?: ComponentType;
}

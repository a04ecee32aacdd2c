export interface LocalFile {
  readonly uri: string;
  readonly name: string;
  readonly mimeType: string;
}

export interface PickedFile extends LocalFile {
  readonly sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface ImagePicker {
  /** Downscaled JPEG photos; empty when the user cancels. */
  pickPhotos(
    source: 'camera' | 'library',
    maxCount: number
  ): Promise<readonly LocalFile[] | 'denied'>;
  /** One library image as a PNG with its transparency; null on cancel. */
  pickGraphic(): Promise<LocalFile | null>;
}

/** Holds queued files where the system does not purge them. */
export interface AttachmentStorage {
  saveAttachment(key: string, file: LocalFile): Promise<void>;
  /** The URI can change between launches, so it must not be stored. */
  getAttachmentUri(key: string): Promise<string | null>;
  deleteAttachment(key: string): Promise<void>;
}

export interface UploadEncoder {
  /** A multipart body for axios, with `file` in the field `file`. */
  createFormData(file: LocalFile): Promise<FormData>;
}

export interface PrintableDocument {
  /** A complete HTML page. Images are data URIs. */
  readonly html: string;
  readonly title: string;
  readonly orientation: 'portrait' | 'landscape';
}

/** Each method also resolves when the user cancels the system dialog. */
export interface DocumentExporter {
  printDocument(document: PrintableDocument): Promise<void>;
  savePdf(document: PrintableDocument): Promise<void>;
  saveCsv(file: {
    readonly name: string;
    readonly text: string;
  }): Promise<void>;
}

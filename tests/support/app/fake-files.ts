import { Buffer } from 'node:buffer';

import FormData from 'form-data';

/** A picked file whose URI holds `content`, a string or a Buffer. */
export function createTestFile(
  name,
  content,
  mimeType = 'application/octet-stream'
) {
  const bytes = Buffer.from(content);
  const uri = `data:${mimeType};base64,${bytes.toString('base64')}`;
  return { uri, name, mimeType, sizeBytes: bytes.length };
}

/** Encodes the files of `createTestFile` for axios's Node build. */
export const nodeUploadEncoder = {
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', Buffer.from(uri.split(',')[1], 'base64'), {
      filename: name,
      contentType: mimeType,
    });
    return formData;
  },
};

/** Each picker returns what the test assigned to it; by default the user cancels. */
export function createScriptedPickers() {
  const filePicker = { file: null, pickFile: async () => filePicker.file };
  const imagePicker = {
    /** A list of files, or `'denied'`. */
    photos: [],
    graphic: null,
    pickPhotos: async (_source, maxCount) =>
      imagePicker.photos === 'denied'
        ? 'denied'
        : imagePicker.photos.slice(0, maxCount),
    pickGraphic: async () => imagePicker.graphic,
  };
  return { filePicker, imagePicker };
}

export function createRecordingDocumentExporter() {
  const exporter = {
    printedDocuments: [],
    savedPdfs: [],
    savedCsvFiles: [],
    printDocument: async (document) =>
      void exporter.printedDocuments.push(document),
    savePdf: async (document) => void exporter.savedPdfs.push(document),
    saveCsv: async (file) => void exporter.savedCsvFiles.push(file),
  };
  return exporter;
}

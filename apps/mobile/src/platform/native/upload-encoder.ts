import type { UploadEncoder } from '@/core/adapters/files';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from the file at `uri`. */
    append(
      name: string,
      value: { uri: string; name: string; type: string }
    ): void;
  }
}

export const uploadEncoder: UploadEncoder = {
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: mimeType });
    return formData;
  },
};

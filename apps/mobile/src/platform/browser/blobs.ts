import type { LocalFile, UploadEncoder } from '@/core/adapters/files';

export async function readBlob({ uri }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export const uploadEncoder: UploadEncoder = {
  async createFormData(file) {
    const formData = new FormData();
    formData.append('file', await readBlob(file), file.name);
    return formData;
  },
};

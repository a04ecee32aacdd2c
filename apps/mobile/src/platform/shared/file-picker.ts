import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/core/adapters/files';

export const filePicker: FilePicker = {
  async pickFile() {
    // No `type` filter: devices have no reliable MIME type for GPX, KML or CSV.
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType || 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    };
  },
};

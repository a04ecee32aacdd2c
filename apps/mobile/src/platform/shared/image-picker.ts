import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker, LocalFile } from '@/core/adapters/files';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** Downscales `asset` and re-encodes it, because the server cannot read HEIC. */
async function convertImage(
  { uri, width, height }: ImagePickerAsset,
  format: SaveFormat
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(
      width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX }
    );
  }
  const image = await context.renderAsync();
  const output = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return {
    uri: output.uri,
    name: `image.${format}`,
    mimeType: `image/${format}`,
  };
}

/** Converts one photo at a time: a decoded camera image can take 200 MB. */
async function convertPhotos(
  { assets }: ImagePickerResult,
  maxCount: number
): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  // A browser's file dialog ignores `selectionLimit`.
  for (const asset of assets?.slice(0, maxCount) ?? []) {
    photos.push(await convertImage(asset, SaveFormat.JPEG));
  }
  return photos;
}

export const imagePicker: ImagePicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'library') {
      const result = await launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return convertPhotos(result, maxCount);
    }
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return convertPhotos(await launchCameraAsync(), maxCount);
  },

  async pickGraphic() {
    const { assets } = await launchImageLibraryAsync();
    const asset = assets?.[0];
    return asset ? convertImage(asset, SaveFormat.PNG) : null;
  },
};

import { ImageManipulator } from 'expo-image-manipulator';
import * as SystemPicker from 'expo-image-picker';

import { imagePicker } from '@/platform/shared/image-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Returns the `resize` mock of the manipulation context. */
function selectImages(sizes) {
  const assets = sizes.map((size) => ({ uri: 'file:///a.heic', ...size }));
  const image = { saveAsync: async () => ({ uri: 'file:///b' }), release() {} };
  const resize = jest.fn();
  SystemPicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => image,
    release() {},
  });
  return resize;
}

test.each([
  [{ width: 4000, height: 3000 }, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
])('a photo of %j is downscaled to %j', async (size, expected) => {
  const resize = selectImages([size]);

  await imagePicker.pickPhotos('library', 5);

  expect(resize).toHaveBeenCalledWith(expected);
});

test('a small photo is not enlarged', async () => {
  const resize = selectImages([{ width: 800, height: 600 }]);

  await imagePicker.pickPhotos('library', 5);

  expect(resize).not.toHaveBeenCalled();
});

test('photos beyond maxCount are dropped', async () => {
  selectImages(Array(3).fill({ width: 800, height: 600 }));

  expect(await imagePicker.pickPhotos('library', 2)).toHaveLength(2);
});

test('a graphic is converted to PNG', async () => {
  selectImages([{ width: 800, height: 800 }]);

  expect((await imagePicker.pickGraphic()).mimeType).toBe('image/png');
});

test('a refused camera is reported', async () => {
  SystemPicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect(await imagePicker.pickPhotos('camera', 5)).toBe('denied');
});

import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** A manipulator context whose saved file is named after its size and format. */
function createImageContext({ width, height }) {
  return {
    resize: createImageContext,
    release: jest.fn(),
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }),
      release: () => {},
    }),
  };
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it.each([
  [{ width: 3024, height: 4032 }, '1200x1600.jpeg'],
  [{ width: 800, height: 600 }, '800x600.jpeg'],
])('encodes a photo of %j as %s', async (size, expectedUri) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(createImageContext(size));

  expect(await photoPicker.choosePhotos()).toEqual({ isDenied: false, photoUris: [expectedUri] });
});

it('releases the bitmap of an encoded photo', async () => {
  const context = createImageContext({ width: 8064, height: 6048 });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'photo.jpg' }] });
  ImageManipulator.manipulate.mockReturnValue(context);

  await photoPicker.takePhoto();

  expect(context.release).toHaveBeenCalledTimes(1);
});

it('returns no photos when the user cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual({ isDenied: false, photoUris: [] });
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ isDenied: true, photoUris: [] });
});

it('reports a denied storage permission', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.takePhoto()).toEqual({ isDenied: true, photoUris: [] });
});

it('rejects for any other camera failure', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera is unavailable'));

  await expect(photoPicker.takePhoto()).rejects.toThrow('Camera is unavailable');
});

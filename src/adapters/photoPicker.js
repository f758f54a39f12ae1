import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const LONG_EDGE = 1600;
const JPEG_QUALITY = 0.8;
const LIBRARY_SELECTION_LIMIT = 10;
const DENIED_RESULT = { isDenied: true, photoUris: [] };

/** Re-encodes every photo, because iOS library photos can be HEIC, which the server cannot decode. */
async function encodeJpeg({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied.
  const original = await context.renderAsync();
  const scale = Math.min(1, LONG_EDGE / Math.max(original.width, original.height));
  const resized = await context
    .resize({
      width: Math.round(original.width * scale),
      height: Math.round(original.height * scale),
    })
    .renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a native bitmap, of up to 200 MB, until it is released or garbage-collected.
  for (const sharedObject of [resized, original, context]) sharedObject.release();
  return file.uri;
}

async function encodeAssets(pickerResult) {
  const photoUris = [];
  for (const asset of pickerResult?.assets ?? []) photoUris.push(await encodeJpeg(asset));
  return { isDenied: false, photoUris };
}

/** Each function resolves to `{isDenied, photoUris}`. `photoUris` is empty when the user cancels. */
export const photoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return DENIED_RESULT;
    try {
      return await encodeAssets(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // Before Android 10, launching the camera also asks for the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED_RESULT;
      throw error;
    }
  },

  /** The system's photo picker needs no permission. */
  async choosePhotos() {
    const options = {
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: LIBRARY_SELECTION_LIMIT,
    };
    return encodeAssets(await ImagePicker.launchImageLibraryAsync(options));
  },

  /** Returns the result of a picker that was open when Android killed the app. */
  recoverPhotos: async () => encodeAssets(await ImagePicker.getPendingResultAsync()),
};

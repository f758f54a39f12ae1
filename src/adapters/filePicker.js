import { getDocumentAsync } from 'expo-document-picker';

export const filePicker = {
  /** Resolves to `{name, size, uploadPart}`, or `null` when cancelled. `uploadPart` is the value to append to `FormData`. */
  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ uri, name, size, mimeType }] = assets;
    return { name, size, uploadPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};

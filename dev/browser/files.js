import { getDocumentAsync } from 'expo-document-picker';

export const filePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return null;
    const [{ name, size, file }] = assets;
    return { name, size, uploadPart: file };
  },
};

/** Downloads the file in place of the share sheet. */
export const fileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

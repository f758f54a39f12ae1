import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharing = {
  /** Writes a file and opens the share sheet. @param {{fileName: string, mimeType: string, bytes: Uint8Array}} file */
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};

import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export const printer = {
  printHtml: (html) => printAsync({ html }),

  /** Renders `html` to a PDF named `fileName` and opens the share sheet. */
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

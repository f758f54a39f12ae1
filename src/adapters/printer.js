import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE } from '../services/documents/page';

// iOS takes its margins from these options. Android takes them from the document's `@page` rule.
const PAGE_OPTIONS = {
  width: PAGE.width,
  height: PAGE.height,
  margins: { top: PAGE.margin, right: PAGE.margin, bottom: PAGE.margin, left: PAGE.margin },
};

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  /** Renders `html` to a PDF named `fileName` and opens the share sheet. */
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  /** Returns the source of the file that expo-image's disk cache holds for `cacheKey`, or `null`. */
  async findCachedPhoto(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path ? { uri: `file://${path}` } : null;
  },

  /**
   * Returns a downscaled photo as a JPEG data URI, since expo-print on iOS cannot load file URLs.
   * @param {{uri: string, headers?: object, cacheKey?: string}} source A file or a server URL.
   * @param {{longEdge: number, quality: number}} encoding
   */
  async encodePhoto(source, { longEdge, quality }) {
    const original = await Image.loadAsync(source, { maxWidth: longEdge, maxHeight: longEdge });
    const context = ImageManipulator.manipulate(original);
    const image = await context.renderAsync();
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    for (const sharedObject of [image, context, original]) sharedObject.release();
    new File(uri).delete();
    return `data:image/jpeg;base64,${base64}`;
  },
};

import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { File, readFiles, resetFileSystem } from '../../dev/testing/memoryFileSystem';
import { printer } from './printer';

jest.mock('expo-file-system', () => require('../../dev/testing/memoryFileSystem'));
jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn(), loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createTemporaryFile() {
  const file = new File('file:///cache/temporary');
  file.write('content');
  return file;
}

beforeEach(resetFileSystem);

it('prints on US Letter with half-inch margins', async () => {
  await printer.printHtml('<p></p>');

  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p></p>',
    width: 612,
    height: 792,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('resolves when the user closes the print dialog', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml('')).resolves.toBeUndefined();
});

it('rejects when the document does not render', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PDF_NOT_RENDERED' });

  await expect(printer.printHtml('')).rejects.toEqual({ code: 'ERR_PDF_NOT_RENDERED' });
});

it('shares a PDF under the given file name', async () => {
  printToFileAsync.mockResolvedValue({ uri: createTemporaryFile().uri });

  await printer.sharePdf('<p></p>', 'Unit-204.pdf');

  expect(readFiles()).toEqual({ 'file:///cache/Unit-204.pdf': 'content' });
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/Unit-204.pdf');
});

it.each([
  ['/cache/images/1', { uri: 'file:///cache/images/1' }],
  [null, null],
])('returns the cache path %p as the source %j', async (cachePath, expectedSource) => {
  Image.getCachePathAsync.mockResolvedValue(cachePath);

  expect(await printer.findCachedPhoto('cacheKey')).toEqual(expectedSource);
});

describe('encodePhoto', () => {
  const encodePhoto = () =>
    printer.encodePhoto({ uri: 'file:///photo.jpg' }, { longEdge: 800, quality: 0.7 });

  beforeEach(() => {
    const release = jest.fn();
    const saveAsync = async () => ({ uri: createTemporaryFile().uri, base64: 'AAAA' });
    Image.loadAsync.mockResolvedValue({ release });
    ImageManipulator.manipulate.mockReturnValue({
      release,
      renderAsync: async () => ({ release, saveAsync }),
    });
  });

  it('returns a JPEG data URI', async () => {
    expect(await encodePhoto()).toBe('data:image/jpeg;base64,AAAA');
  });

  it('deletes its temporary file', async () => {
    await encodePhoto();

    expect(readFiles()).toEqual({});
  });
});

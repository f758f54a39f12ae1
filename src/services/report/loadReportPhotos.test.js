import { getPhotoEncoding, loadReportPhotos } from './loadReportPhotos';

const getServerSource = async ({ id }, size) => ({
  uri: `https://api.test/${id}`,
  cacheKey: `${id}.${size}`,
});
const rejectDownload = () => Promise.reject(new Error('Network is unreachable'));

function createPrinter({ cachedKeys = [], download = async (uri) => `encoded ${uri}` } = {}) {
  return {
    findCachedPhoto: async (cacheKey) =>
      cachedKeys.includes(cacheKey) ? { uri: `file:///cache/${cacheKey}` } : null,
    encodePhoto: async ({ uri }) => (uri.startsWith('file:') ? `encoded ${uri}` : download(uri)),
  };
}

async function loadPhotos(ids, printer, getSource = getServerSource) {
  const result = loadReportPhotos(
    ids.map((id) => ({ id })),
    { printer, getSource },
  );
  await jest.runAllTimersAsync();
  return Object.fromEntries(await result);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loadReportPhotos', () => {
  it("encodes the phone's own file while offline", async () => {
    const getSource = async () => ({ uri: 'file:///photos/a.jpg' });

    expect(await loadPhotos(['a'], createPrinter({ download: rejectDownload }), getSource)).toEqual(
      { a: 'encoded file:///photos/a.jpg' },
    );
  });

  it('prefers the cached photo to a download', async () => {
    expect(await loadPhotos(['a'], createPrinter({ cachedKeys: ['a.full'] }))).toEqual({
      a: 'encoded file:///cache/a.full',
    });
  });

  it('prefers a download to the cached thumbnail', async () => {
    expect(await loadPhotos(['a'], createPrinter({ cachedKeys: ['a.thumbnail'] }))).toEqual({
      a: 'encoded https://api.test/a',
    });
  });

  it('falls back to the cached thumbnail when the download fails', async () => {
    const printer = createPrinter({ cachedKeys: ['a.thumbnail'], download: rejectDownload });

    expect(await loadPhotos(['a', 'b'], printer)).toEqual({
      a: 'encoded file:///cache/a.thumbnail',
    });
  });

  it('omits a photo that another phone has not uploaded', async () => {
    expect(await loadPhotos(['a'], createPrinter(), async () => null)).toEqual({});
  });

  it('reads only the disk after a download times out', async () => {
    const download = jest.fn(() => new Promise(() => {}));

    const dataUris = await loadPhotos(
      [...'abcdefg'],
      createPrinter({ cachedKeys: ['g.full'], download }),
    );

    expect(download).toHaveBeenCalledTimes(3);
    expect(dataUris).toEqual({ g: 'encoded file:///cache/g.full' });
  });
});

describe('getPhotoEncoding', () => {
  it.each([
    [1, 900],
    [40, 900],
    [160, 450],
    [1000, 400],
  ])('gives %i photos a long edge of %i px', (photoCount, expected) => {
    expect(getPhotoEncoding(photoCount).longEdge).toBe(expected);
  });
});

const CONCURRENCY = 3;
const ATTEMPT_TIMEOUT_MS = 8000;

const JPEG_QUALITY = 0.6;
const MAX_LONG_EDGE = 900;
const MIN_LONG_EDGE = 400;
const FULL_SIZE_PHOTO_COUNT = 40;

/** Beyond `FULL_SIZE_PHOTO_COUNT` photos their total area stays constant, so the PDF still fits an e-mail. */
export function getPhotoEncoding(photoCount) {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount));
  return {
    longEdge: Math.max(MIN_LONG_EDGE, Math.round(MAX_LONG_EDGE * scale)),
    quality: JPEG_QUALITY,
  };
}

/** Resolves to the value of `promise`, or to `null` when it rejects or times out. */
function resolveOrNull(promise, onTimeout) {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => {
      onTimeout?.();
      resolve(null);
    }, ATTEMPT_TIMEOUT_MS);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timeout));
  });
}

/**
 * Encodes photos for a report. Each comes from the phone's own file, the image cache, the server
 * or a cached thumbnail, in that order. After one download times out no other starts. Never rejects.
 * @param {object[]} photos Evidence rows.
 * @param {object} options
 * @param {object} options.printer
 * @param {(photo: object, size: 'full'|'thumbnail') => Promise<{uri: string, cacheKey?: string}|null>} options.getSource
 *   Only a source on the server has a `cacheKey`.
 * @param {(doneCount: number) => void} [options.onProgress]
 * @returns {Promise<Map<string, string>>} Data URIs by evidence id, without the unavailable photos.
 */
export async function loadReportPhotos(photos, { printer, getSource, onProgress }) {
  const encoding = getPhotoEncoding(photos.length);
  const queue = [...photos];
  const dataUrisById = new Map();
  let canDownload = true;
  let doneCount = 0;

  async function encodeFromDisk(photo, size) {
    const source = await getSource(photo, size);
    const fileSource = source?.cacheKey ? await printer.findCachedPhoto(source.cacheKey) : source;
    return fileSource && printer.encodePhoto(fileSource, encoding);
  }

  async function encodeFromServer(photo) {
    const source = await getSource(photo, 'full');
    return canDownload && source?.cacheKey ? printer.encodePhoto(source, encoding) : null;
  }

  function stopDownloads() {
    canDownload = false;
  }

  async function runWorker() {
    while (queue.length > 0) {
      const photo = queue.shift();
      const dataUri =
        (await resolveOrNull(encodeFromDisk(photo, 'full'))) ??
        (await resolveOrNull(encodeFromServer(photo), stopDownloads)) ??
        (await resolveOrNull(encodeFromDisk(photo, 'thumbnail')));
      if (dataUri) dataUrisById.set(photo.id, dataUri);
      doneCount += 1;
      onProgress?.(doneCount);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return dataUrisById;
}

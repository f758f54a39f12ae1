import { LIMITS } from '@keyturn/domain';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_LONG_EDGE = 1600;
const THUMBNAIL_LONG_EDGE = 320;

function rejectUndecodable(error) {
  throw new ApiError('invalid_photo', `The file does not decode as an image: ${error.message}`);
}

function resizeToJpeg(bytes, longEdge) {
  return sharp(bytes)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectUndecodable);
}

/** Returns upright JPEG files without metadata, which drops any GPS position. */
export async function encodePhoto(bytes) {
  if (bytes.length === 0) throw new ApiError('invalid_photo', 'The file is empty');
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError(
      'invalid_photo',
      `Expected one of ${ACCEPTED_FORMATS.join(', ')}, found ${format}`,
    );
  }
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError('payload_too_large', `The photo exceeds ${LIMITS.photoPixels} pixels`, {
      limit: LIMITS.photoPixels,
    });
  }
  const [full, thumbnail] = await Promise.all([
    resizeToJpeg(bytes, FULL_LONG_EDGE),
    resizeToJpeg(bytes, THUMBNAIL_LONG_EDGE),
  ]);
  return { full, thumbnail };
}

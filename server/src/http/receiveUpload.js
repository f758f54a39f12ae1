import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError } from './ApiError.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function createSizeError(maxBytes) {
  return new ApiError('payload_too_large', `The file exceeds ${maxBytes} bytes`, {
    limit: maxBytes,
  });
}

/** Reads one multipart file into memory and returns it. Text fields become `request.body`. */
export async function receiveUpload(request, response, { field, maxBytes }) {
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError(maxBytes);
  }

  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 8 * 1024 };
  try {
    await promisify(multer({ limits }).single(field))(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw createSizeError(maxBytes);
    throw new ApiError('invalid_request', `The multipart body is malformed: ${error.message}`);
  }
  if (!request.file)
    throw new ApiError('invalid_request', `Multipart field ${field} is required`, { field });
  return request.file;
}

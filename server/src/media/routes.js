import { LIMITS } from '@keyturn/domain';
import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import { readPhoto, storePhoto } from './photos.js';

async function uploadPhoto({ auth, params, file }, services) {
  await storePhoto(services, auth.member, params.id, file.buffer);
  return { id: params.id, uploadState: 'uploaded' };
}

async function sendPhoto({ auth, params, query, response }, services) {
  const bytes = await readPhoto(services, auth.member, params.id, query.size);
  response.set('Cache-Control', 'private, max-age=31536000, immutable').type('jpeg').send(bytes);
}

export const mediaRoutes = [
  {
    operationId: 'uploadPhoto',
    summary: 'Upload the photo of an evidence row that the member created',
    method: 'post',
    path: '/evidence/:id/photo',
    requiresSubscription: true,
    params: z.object({ id: idSchema }),
    upload: { field: 'photo', maxBytes: LIMITS.photoBytes },
    response: z.object({ id: z.string(), uploadState: z.literal('uploaded') }),
    handle: uploadPhoto,
  },
  {
    operationId: 'getPhoto',
    summary: 'Download the photo of an evidence row',
    method: 'get',
    path: '/media/:id',
    params: z.object({ id: idSchema }),
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    responseType: 'image/jpeg',
    handle: sendPhoto,
  },
];

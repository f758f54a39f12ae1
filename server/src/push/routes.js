import { z } from 'zod';
import { opaqueTokenSchema } from '../http/schemas.js';

/** A token identifies a phone, so it moves to whoever signed in there last. */
async function registerPushToken({ auth, body }, { database }) {
  await database('pushTokens')
    .insert({ token: body.token, userId: auth.userId, sessionId: auth.sessionId })
    .onConflict('token')
    .merge();
}

export const pushRoutes = [
  {
    operationId: 'registerPushToken',
    summary: "Store a phone's push token for as long as the session lasts",
    method: 'post',
    path: '/push-tokens',
    body: z.object({ token: opaqueTokenSchema.max(1024) }),
    handle: registerPushToken,
  },
];

import { createHmac, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the keyed hash under which a secret is stored, so the database alone reveals no secret. */
export function hashSecret(secret, { tokenSecret }) {
  return createHmac('sha256', tokenSecret).update(secret).digest('base64url');
}

import { hash } from 'node:crypto';
import { getScopeKey } from '@keyturn/domain';
import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

const cursorSchema = z.object({
  // The commit that the previous page was read at.
  version: z.int().min(0),
  commitId: z.uuid(),
  scopeHash: z.string(),
  // Present between the pages of one pull: the last turn sent, and the version up to which closed
  // turns are sent as summaries.
  page: z
    .object({ turnVersion: z.int().min(0), turnId: idSchema, summaryVersion: z.int().min(0) })
    .optional(),
});

export function getScopeHash(member) {
  return hash('sha1', getScopeKey(member), 'base64url');
}

/** Equal cursors have equal text. */
export function encodeCursor({ version, commitId, scopeHash, page }) {
  return Buffer.from(JSON.stringify({ version, commitId, scopeHash, page })).toString('base64url');
}

/** Returns the cursor that `text` encodes, or `null` when it is malformed. */
export function decodeCursor(text) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}

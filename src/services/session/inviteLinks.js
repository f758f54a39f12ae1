import { addEventListener, getInitialURL } from 'expo-linking';

const INVITE_PATH_PATTERN = /\/invites\/([\w-]+)/;

/** Returns the token of a `keyturn://invites/<token>` or `https://…/invites/<token>` link in `text`, or `null`. */
export function findInviteToken(text) {
  return text?.match(INVITE_PATH_PATTERN)?.[1] ?? null;
}

/**
 * Calls `onToken` for the invite link that launched the app and for each one opened later.
 * Returns the unsubscribe function.
 */
export function watchInviteLinks(onToken) {
  function handleUrl(url) {
    const token = findInviteToken(url);
    if (token) onToken(token);
  }

  getInitialURL().then(handleUrl);
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

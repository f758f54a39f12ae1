import Constants from 'expo-constants';

/**
 * Returns the address of the API on the computer that serves the bundle, so that a phone on the
 * same network needs no setting. End-to-end tests set `keyturnApiUrl` to their own server.
 */
export function getDevApiUrl() {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return (
    globalThis.keyturnApiUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';

const CREDENTIALS_KEY = 'credentials';

function getProfileKey(memberId) {
  return `profile.${memberId}`;
}

/**
 * Stores the session. The tokens and their member id are one secure-store value, so they always
 * match. The profile is separate because it can exceed the secure store's size limit.
 */
export function createSessionStorage(secureStore) {
  async function loadSession() {
    const credentials = JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
    if (!credentials) return null;
    // The iOS keychain outlives an uninstall; the profile does not.
    const profile = JSON.parse(await AsyncStorage.getItem(getProfileKey(credentials.memberId)));
    return (
      profile && {
        accessToken: credentials.accessToken,
        refreshToken: credentials.refreshToken,
        ...profile,
      }
    );
  }

  async function saveSession({ accessToken, refreshToken, member, memberships }) {
    await AsyncStorage.setItem(getProfileKey(member.id), JSON.stringify({ member, memberships }));
    await secureStore.setItem(
      CREDENTIALS_KEY,
      JSON.stringify({ accessToken, refreshToken, memberId: member.id }),
    );
  }

  return {
    loadSession,
    saveSession,
    deleteCredentials: () => secureStore.deleteItem(CREDENTIALS_KEY),
    deleteProfile: (memberId) => AsyncStorage.removeItem(getProfileKey(memberId)),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSerialQueue } from '../createSerialQueue';

const CREDENTIALS_KEY = 'credentials';
const PROFILE_KEY_PREFIX = 'profile.';

/**
 * @typedef {object} Profile There is one for each member whose data is on this phone.
 * @property {object} member
 * @property {object[]} memberships
 * @property {number} [unsentCount] Absent unless the member's database was closed in order.
 */

async function loadProfile(memberId) {
  return JSON.parse(await AsyncStorage.getItem(PROFILE_KEY_PREFIX + memberId));
}

function saveProfile(profile) {
  return AsyncStorage.setItem(PROFILE_KEY_PREFIX + profile.member.id, JSON.stringify(profile));
}

/** @returns {Promise<Profile[]>} */
async function listProfiles(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const profiles = await Promise.all(
    keys
      .filter((key) => key.startsWith(PROFILE_KEY_PREFIX))
      .map((key) => loadProfile(key.slice(PROFILE_KEY_PREFIX.length))),
  );
  return profiles.filter(({ member }) => member.userId === userId);
}

/**
 * Stores the session. The tokens and their member id are one secure-store value, so they always
 * match. The profile is separate because it can exceed the secure store's size limit. Operations
 * run in call order, so a token refresh cannot restore credentials that a sign-out has deleted.
 */
export function createSessionStorage(secureStore) {
  const enqueueTask = createSerialQueue();

  async function loadSession() {
    const credentials = JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
    // The iOS keychain outlives an uninstall; the profile does not.
    const profile = credentials && (await loadProfile(credentials.memberId));
    if (!profile) return null;
    const { accessToken, refreshToken } = credentials;
    return { accessToken, refreshToken, member: profile.member, memberships: profile.memberships };
  }

  async function saveSession({ accessToken, refreshToken, member, memberships }) {
    await saveProfile({ member, memberships });
    await secureStore.setItem(
      CREDENTIALS_KEY,
      JSON.stringify({ accessToken, refreshToken, memberId: member.id }),
    );
  }

  return {
    loadSession: () => enqueueTask(loadSession),
    saveSession: (session) => enqueueTask(() => saveSession(session)),
    deleteCredentials: () => enqueueTask(() => secureStore.deleteItem(CREDENTIALS_KEY)),
    listProfiles: (userId) => enqueueTask(() => listProfiles(userId)),
    saveProfile: (profile) => enqueueTask(() => saveProfile(profile)),
    deleteProfile: (memberId) =>
      enqueueTask(() => AsyncStorage.removeItem(PROFILE_KEY_PREFIX + memberId)),
  };
}

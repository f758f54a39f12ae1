import AsyncStorage from '@react-native-async-storage/async-storage';

function getKeyPrefix(memberId) {
  return `commentDraft.${memberId}.`;
}

/** @returns {Promise<string|null>} The member's unsent comment on the turn. */
export function loadCommentDraft(memberId, turnId) {
  return AsyncStorage.getItem(getKeyPrefix(memberId) + turnId);
}

/** An empty `text` deletes the draft. */
export function saveCommentDraft(memberId, turnId, text) {
  const key = getKeyPrefix(memberId) + turnId;
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}

export async function deleteCommentDrafts(memberId) {
  const keys = await AsyncStorage.getAllKeys();
  const draftKeys = keys.filter((key) => key.startsWith(getKeyPrefix(memberId)));
  await Promise.all(draftKeys.map((key) => AsyncStorage.removeItem(key)));
}

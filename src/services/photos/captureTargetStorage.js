import AsyncStorage from '@react-native-async-storage/async-storage';

// One key for all members, because the system keeps the result of the last picker only.
const CAPTURE_TARGET_KEY = 'captureTarget';

/**
 * @typedef {object} CaptureTarget The item for which the camera or the library is open.
 * @property {string} turnId
 * @property {string} itemId The id of a punch item or of an inspection result.
 * @property {{photoUris: string[], reasonCode: string, note: string}} [draft] The unsaved values of
 *   the Evidence sheet.
 */

/** @param {string} memberId @param {CaptureTarget} target */
export function saveCaptureTarget(memberId, target) {
  return AsyncStorage.setItem(CAPTURE_TARGET_KEY, JSON.stringify({ memberId, target }));
}

/** @returns {Promise<CaptureTarget|null>} `null` also for the target of another member. */
export async function loadCaptureTarget(memberId) {
  const record = JSON.parse(await AsyncStorage.getItem(CAPTURE_TARGET_KEY));
  return record?.memberId === memberId ? record.target : null;
}

export function deleteCaptureTarget() {
  return AsyncStorage.removeItem(CAPTURE_TARGET_KEY);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFERENCES_KEY = 'preferences';

export async function loadPreferences() {
  return JSON.parse(await AsyncStorage.getItem(PREFERENCES_KEY)) ?? {};
}

export function savePreferences(preferences) {
  return AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

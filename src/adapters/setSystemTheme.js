import { Appearance } from 'react-native';

/**
 * Applies the app's theme to what the system draws for it: dialogs, pickers and share sheets.
 * @param {'system'|'light'|'dark'} preference
 */
export function setSystemTheme(preference) {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}

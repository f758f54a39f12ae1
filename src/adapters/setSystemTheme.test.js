import { Appearance } from 'react-native';
import { setSystemTheme } from './setSystemTheme';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('applies the preference %s as the color scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setSystemTheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

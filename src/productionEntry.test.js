import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createApp } from './createApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function renderProductionApp() {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.keyturn.test';
  require('../index');
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  return screen.findByRole('button', { name: 'Sign in' });
}

it('starts on the sign-in screen, without demo logins', async () => {
  await renderProductionApp();

  expect(screen.queryByRole('button', { name: 'Demo logins' })).toBeNull();
});

it('hides the splash screen once the first screen is ready', async () => {
  SplashScreen.hide.mockClear();

  await renderProductionApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('refuses to start without an API address', () => {
  expect(() => createApp({ apiUrl: undefined })).toThrow('set EXPO_PUBLIC_API_URL');
});

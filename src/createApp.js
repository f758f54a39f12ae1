import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './AppRoot';
import { createServices } from './services/createServices';

/**
 * Returns the root component. Everything that differs between a phone, the browser preview and a
 * test arrives in `adapters`: see `nativeAdapters` for the members.
 * @param {object} adapters
 * @param {string} adapters.apiUrl
 * @param {import('axios').AxiosAdapter} [adapters.httpAdapter] Replaces the network.
 * @param {React.ComponentType} [adapters.SignInAccessory] Rendered on the sign-in screen.
 */
export function createApp(adapters) {
  if (!adapters.apiUrl)
    throw new Error('adapters.apiUrl is empty: set EXPO_PUBLIC_API_URL for this build');
  preventAutoHideAsync();
  const services = createServices(adapters);

  return function App() {
    return <AppRoot services={services} />;
  };
}

import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { SheetHost } from './components/common';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext, useServices } from './hooks/useServices';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { selectPreferences } from './store/slices/preferencesSlice';
import { ThemeProvider } from './theme';
import { useAppFonts } from './theme/useAppFonts';

/**
 * Runs the services while mounted, so that a restart reopens the database. Screens wait for the
 * start, because the store still holds the state from before the restart.
 */
function RunningApp() {
  const services = useServices();
  const hasFonts = useAppFonts();
  const [isStarted, setIsStarted] = useState(false);
  const [startError, setStartError] = useState(null);

  useEffect(() => {
    services.start().then(() => setIsStarted(true), setStartError);
    return () => {
      services.stop();
    };
  }, [services]);

  if (startError) throw startError;
  return <SheetHost>{isStarted && hasFonts && <RootNavigator />}</SheetHost>;
}

function PreferenceProviders({ children }) {
  const { theme, language } = useSelector(selectPreferences);
  const { setSystemTheme } = useServices();

  useEffect(() => {
    setSystemTheme(theme);
  }, [setSystemTheme, theme]);

  return (
    <ThemeProvider preference={theme}>
      <LanguageProvider preference={language}>{children}</LanguageProvider>
    </ThemeProvider>
  );
}

export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferenceProviders>
                <ErrorBoundary>
                  <RunningApp />
                </ErrorBoundary>
              </PreferenceProviders>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

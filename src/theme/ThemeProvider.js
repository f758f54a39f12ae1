import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from './colors';

const ThemeContext = createContext(THEMES.light);

/** @param {{preference: 'system'|'light'|'dark', children: React.ReactNode}} props */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.card);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

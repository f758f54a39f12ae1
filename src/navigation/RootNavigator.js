import { hasPermission } from '@keyturn/domain';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { RemovalNoticeSheet } from '../components/settings/RemovalNoticeSheet';
import { useLocaleUpload } from '../components/settings/useLocaleUpload';
import { usePurchaseRetry } from '../components/subscription/usePurchaseRetry';
import { selectSession } from '../store/slices/sessionSlice';
import { selectMember } from '../store/slices/workspaceSelectors';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';
import { useInviteNavigation } from './useInviteNavigation';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

/** Runs for as long as a member is signed in, whichever screen is open. */
function SessionEffects() {
  useLocaleUpload();
  usePurchaseRetry();
  return <RemovalNoticeSheet />;
}

/** Registers only the routes that the member's role may open, so a role change closes the others. */
export function RootNavigator() {
  const status = useSelector((state) => selectSession(state).status);
  const member = useSelector(selectMember);
  const navigationTheme = useNavigationTheme();
  const openPendingInvite = useInviteNavigation();
  if (status === 'opening') return null;

  const isSignedIn = status === 'signedIn';
  const routes = isSignedIn
    ? SIGNED_IN_ROUTES.filter(({ permission }) => !permission || hasPermission(member, permission))
    : SIGNED_OUT_ROUTES;

  function handleReady() {
    hideSplashScreen();
    openPendingInvite();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      key={isSignedIn ? member.id : status}
      theme={navigationTheme}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {isSignedIn && <SessionEffects />}
    </NavigationContainer>
  );
}

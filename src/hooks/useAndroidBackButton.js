import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onPress` instead of navigating, while the screen is focused. */
export function useAndroidBackButton(onPress) {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}

import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAP_SIZE, useTheme } from '../../theme';
import { ButtonRow } from './ButtonRow';
import { PinnedFontScale } from './Text';
import { Toast } from './Toast';

/** `true` for content with a tab bar below it, which already clears the home indicator. */
export const HasTabBarContext = createContext(false);

const BottomPaddingContext = createContext(SPACING.gutter);

/** Returns the padding that lets scrolling content clear the toast, a floating button and the home indicator. */
export function useContentBottomPadding() {
  return useContext(BottomPaddingContext);
}

/**
 * The content of a screen or tab, with the toast and the action bar in the lower third.
 * @param {{actions?: React.ReactNode, floatingAction?: React.ReactNode}} props `actions` are laid out in a `ButtonRow`.
 */
export function ScreenBody({ actions, floatingAction, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(HasTabBarContext);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;
  const overlayBottom = SPACING.medium + (actions ? 0 : bottomInset);
  const actionsPadding =
    hasTabBar && !isKeyboardVisible ? SPACING.small : Math.max(bottomInset, SPACING.medium);

  return (
    <>
      <View style={styles.content}>
        <BottomPaddingContext value={overlayBottom + TAP_SIZE + SPACING.medium}>
          {children}
        </BottomPaddingContext>
        <View style={[styles.overlay, { bottom: overlayBottom }]}>
          {isFocused && <Toast />}
          <PinnedFontScale>{floatingAction}</PinnedFontScale>
        </View>
      </View>
      {Boolean(actions) && (
        <ButtonRow
          style={[
            styles.actions,
            {
              paddingBottom: actionsPadding,
              backgroundColor: colors.card,
              borderColor: colors.border,
            },
          ]}
        >
          <PinnedFontScale>{actions}</PinnedFontScale>
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    gap: SPACING.medium,
    pointerEvents: 'box-none',
  },
  // The negative margin covers the top border of a tab bar, so that both read as one panel.
  actions: {
    zIndex: 1,
    marginBottom: -1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    borderTopWidth: 1,
  },
});

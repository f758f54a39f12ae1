import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { RADII, SPACING, TAP_SIZE, useTheme } from '../../theme';
import { ButtonRow } from './ButtonRow';
import { useIsSheetCovered } from './SheetHost';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };
const CLOSED_INDEX = -1;

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its content renders in
 * a portal above every screen and unmounts while the screen is covered, so keep form state in the
 * component that renders the `Sheet`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.overline] A section label above the title.
 * @param {string} [props.message]
 * @param {React.ReactNode} [props.actions] Buttons pinned below the scrolling content.
 * @param {boolean} [props.canSwipeToClose]
 * @param {() => void} props.onClose Called for a backdrop tap, a swipe down and Android's back button.
 */
export function Sheet(props) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  overline,
  message,
  actions,
  canSwipeToClose = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isCovered = useIsSheetCovered();
  // The second tap of a double tap lands on the backdrop while the sheet is opening.
  const [isOpening, setIsOpening] = useState(false);
  useAndroidBackButton(onClose);
  // Runs before the portal mounts the content, so a field with `autoFocus` keeps its keyboard.
  useEffect(() => Keyboard.dismiss(), []);

  const maxHeight = windowHeight - insets.top - keyboardHeight - TAP_SIZE;
  const paddingBottom = Math.max(keyboardHeight > 0 ? 0 : insets.bottom, SPACING.gutter);

  return (
    <NavigationPortal>
      <View
        role="dialog"
        aria-modal={!isCovered}
        aria-label={title}
        aria-hidden={isCovered}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('common:close')}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          disabled={isOpening}
          onPress={onClose}
        />
        <View
          style={[styles.keyboardArea, { height: keyboardHeight, backgroundColor: colors.card }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          animationConfigs={ANIMATION_CONFIG}
          bottomInset={keyboardHeight}
          enablePanDownToClose={canSwipeToClose}
          enableContentPanningGesture={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onAnimate={(fromIndex) => setIsOpening(fromIndex === CLOSED_INDEX)}
          onChange={() => setIsOpening(false)}
          onClose={onClose}
        >
          <BottomSheetView style={{ maxHeight, paddingBottom }}>
            <SheetScrollView>
              <View style={styles.titles}>
                {Boolean(overline) && (
                  <Text variant="sectionLabel" color="mutedText">
                    {overline}
                  </Text>
                )}
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {Boolean(message) && <Text color="mutedText">{message}</Text>}
              </View>
              {children}
            </SheetScrollView>
            {Boolean(actions) && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
          </BottomSheetView>
        </BottomSheet>
      </View>
    </NavigationPortal>
  );
}

/** A portal that passes the screen's navigation object on, which a nested `Sheet` needs. */
function NavigationPortal({ children }) {
  const navigation = useNavigation();
  return (
    <Portal>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Portal>
  );
}

// The library's own background and handle carry untranslated accessibility labels.
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: RADII.pill,
  },
  // Fills the gap below the sheet while the keyboard slides in or out.
  keyboardArea: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  titles: { gap: SPACING.tiny },
  actions: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium },
});

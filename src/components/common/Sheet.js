import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TAP_SIZE, useTheme } from '../../theme';
import { ButtonRow } from './ButtonRow';
import { useIsSheetCovered } from './SheetHost';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };

function useAndroidBackButton(onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/**
 * A bottom sheet that is open while mounted. Its content renders in a portal, outside the screen's
 * navigation context: call `useNavigation` in the component that renders the `Sheet`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.overline] A section label above the title.
 * @param {string} [props.message]
 * @param {React.ReactNode} [props.actions] Buttons pinned below the scrolling content.
 * @param {boolean} [props.canSwipeToClose]
 * @param {() => void} props.onClose Called for a backdrop tap, a swipe down and Android's back button.
 */
export function Sheet({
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
  useAndroidBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const maxHeight = windowHeight - insets.top - keyboardHeight - TAP_SIZE;
  const paddingBottom = Math.max(keyboardHeight > 0 ? 0 : insets.bottom, SPACING.gutter);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={!isCovered}
        aria-label={title}
        aria-hidden={isCovered}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('common:close')}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          onPress={onClose}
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
          onClose={onClose}
        >
          <BottomSheetView style={{ maxHeight, paddingBottom }}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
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
            </ScrollView>
            {Boolean(actions) && <ButtonRow style={styles.actions}>{actions}</ButtonRow>}
          </BottomSheetView>
        </BottomSheet>
      </View>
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
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.gutter },
  titles: { gap: SPACING.tiny },
  actions: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.medium },
});

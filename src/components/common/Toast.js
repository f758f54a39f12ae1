import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSync } from '../../hooks/useServices';
import { selectToast, toastHidden } from '../../store/slices/toastSlice';
import { RADII, SPACING, TAP_SIZE, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_TIMEOUT_MS = 4000;

/** Shows the message of `useToast`. */
export function Toast() {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const sync = useSync();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => dispatch(toastHidden()), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.inverse, boxShadow: floatingShadow }]}
    >
      <Text color="onInverse" numberOfLines={3} style={styles.message}>
        {toast.message}
      </Text>
      {Boolean(toast.undoableId) && (
        <Touchable
          label={t('common:undo')}
          style={styles.action}
          onPress={() => sync.undoActions(toast.undoableId)}
        >
          <Text variant="bodyStrong" color="inverseAction">
            {t('common:undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
  },
  message: {
    flex: 1,
    paddingLeft: 20,
    paddingRight: SPACING.small,
    paddingVertical: SPACING.small,
  },
  action: { justifyContent: 'center', paddingHorizontal: 20 },
});

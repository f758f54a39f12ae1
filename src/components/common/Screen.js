import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { useTheme } from '../../theme';
import { ScreenBody } from './ScreenBody';
import { SyncBanner } from './SyncBanner';
import { PinnedFontScale } from './Text';

/**
 * Safe areas, keyboard avoidance, the header and the sync banner.
 * @param {{header?: React.ReactNode, surface?: 'background'|'card'}} props Forms use the `card` surface.
 */
export function ScreenFrame({ header, surface = 'background', children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        { backgroundColor: colors[surface], paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <PinnedFontScale>
        <View
          style={[
            Boolean(header) && styles.header,
            { paddingTop: insets.top, backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          {header}
        </View>
        {isSignedIn && <SyncBanner />}
      </PinnedFontScale>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A `ScreenFrame` with one `ScreenBody`. */
export function Screen({ header, surface, ...bodyProps }) {
  return (
    <ScreenFrame header={header} surface={surface}>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  header: { borderBottomWidth: 1 },
});

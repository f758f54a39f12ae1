import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING, TAP_SIZE } from '../../theme';

/** Keeps the focused field and its error above the action bar, which rises with the keyboard. */
const FOCUSED_FIELD_OFFSET = 2 * TAP_SIZE + SPACING.large;

/**
 * A scroll view for a `ScreenFrame` that scrolls the focused field into view. The frame already
 * shrinks by the keyboard's height, so `extraKeyboardSpace` cancels the library's own spacer, which
 * would let the user scroll the whole content out of view.
 */
export function KeyboardScrollView(props) {
  const windowHeight = useWindowDimensions().height;
  return (
    <KeyboardAwareScrollView
      mode="layout"
      extraKeyboardSpace={-windowHeight}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

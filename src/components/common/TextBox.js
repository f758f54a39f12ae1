import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, SPACING, TAP_SIZE, TYPOGRAPHY, useTheme } from '../../theme';
import { useFieldBoxStyle } from './Field';
import { Icon } from './Icon';

/**
 * A filled text input outside a form, such as a search box. Other props go to `TextInput`.
 * @param {{label: string, icon?: string, trailing?: React.ReactNode, hasError?: boolean, minHeight?: number}} props `label` is the accessible name.
 */
export function TextBox({
  label,
  icon,
  trailing,
  hasError = false,
  minHeight = TAP_SIZE,
  style,
  onBlur,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError, isFocused });

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[boxStyle, Boolean(trailing) && styles.boxWithTrailing, style]}>
      {icon && <Icon name={icon} size={20} />}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.mutedText}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { minHeight, color: colors.text },
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const { fontFamily, fontSize } = TYPOGRAPHY.body;

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily,
    fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    maxHeight: 3 * TAP_SIZE,
    paddingTop: 18,
    paddingBottom: SPACING.gutter,
    textAlignVertical: 'top',
  },
});

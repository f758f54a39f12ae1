import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The box of a field whose value is chosen in a sheet or picker. */
export function PickerBox({ label, valueText, placeholder, icon, hasError = false, onPress }) {
  const boxStyle = useFieldBoxStyle({ hasError });
  return (
    <Touchable label={`${label}: ${valueText ?? placeholder}`} style={boxStyle} onPress={onPress}>
      {icon && <Icon name={icon} size={20} />}
      <Text color={valueText ? 'text' : 'mutedText'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.small },
});

import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../common';

const OPTIONS = [
  { result: 'pass', tone: 'success', icon: 'checkmark', selectedIcon: 'checkmark-circle' },
  { result: 'fail', tone: 'danger', icon: 'close', selectedIcon: 'close-circle' },
  { result: 'na', tone: 'info', icon: null, selectedIcon: 'remove-circle' },
];

/** The Pass, Fail and N/A buttons of a checklist item. */
export function ResultSelector({ item, onSelect }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  function selectResult(result) {
    if (result === item.result) return;
    selectionAsync();
    onSelect(result);
  }

  return (
    <View role="radiogroup" aria-label={item.label} style={styles.options}>
      {OPTIONS.map(({ result, tone, icon, selectedIcon }) => {
        const isSelected = result === item.result;
        const resultLabel = t(`inspections:results.${result}`);
        const iconName = isSelected ? selectedIcon : icon;
        const color = isSelected ? tone : 'mutedText';
        return (
          <Touchable
            key={result}
            role="radio"
            label={t('inspections:checklist.resultLabel', {
              result: resultLabel,
              label: item.label,
            })}
            aria-checked={isSelected}
            style={[
              styles.option,
              { backgroundColor: isSelected ? tones[tone].tint : colors.field },
            ]}
            onPress={() => selectResult(result)}
          >
            {iconName && <Icon name={iconName} size={20} color={color} />}
            <Text variant="bodyStrong" color={color}>
              {resultLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.small },
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: SPACING.tiny,
    borderRadius: RADII.card,
  },
});

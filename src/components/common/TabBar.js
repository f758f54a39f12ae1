import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Tab({ label, icon, count, isSelected, onPress }) {
  const color = isSelected ? 'text' : 'mutedText';
  return (
    <Touchable
      role="tab"
      label={count ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <CountBadge count={count} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * The bottom tab bar. It is hidden while the keyboard is visible.
 * @param {{tabs: {name: string, label: string, icon: string, count?: number}[], selectedName: string, onSelect: (name: string) => void}} props
 */
export function TabBar({ tabs, selectedName, onSelect }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.tiny),
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {tabs.map(({ name, label, icon, count }) => (
        <Tab
          key={name}
          label={label}
          icon={icon}
          count={count}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 2, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Three tiles share a row, in which larger text would break inside words. */
const MAX_TILE_FONT_SCALE = 1.4;
/** The width that fits the longest word of a label at font scale 1. Narrower tiles wrap. */
const MIN_TILE_WIDTH = 78;

/** A tappable tinted figure. Passing `isSelected` makes it a toggle. */
export function StatTile({ value, label, icon, tone, isSelected, onPress }) {
  const { tint, text } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_TILE_FONT_SCALE);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={`${label}: ${value}`}
      aria-checked={isSelected}
      style={[
        styles.tile,
        { minWidth, backgroundColor: tint, borderColor: isSelected ? text : tint },
      ]}
      onPress={onPress}
    >
      <View style={styles.valueRow}>
        <Text variant="title" color={tone} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {value}
        </Text>
        <Icon name={icon} size={20} color={tone} />
      </View>
      <Text
        variant="secondaryStrong"
        color={tone}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function StatTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  tile: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.small,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  label: { marginRight: -SPACING.small },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

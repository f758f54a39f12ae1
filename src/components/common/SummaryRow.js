import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_PREVIEW_LINES = 3;

/**
 * A list row with a third line and a badge, which moves below the titles when they need the width.
 * @param {object} props
 * @param {string} [props.detail] The third line. It is truncated in a tappable row, which leads to the full text.
 * @param {React.ReactNode} [props.badge]
 * @param {string} [props.statusLabel] What `badge` or `trailing` shows, for screen readers.
 */
export function SummaryRow({
  icon,
  tone,
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  detail,
  detailColor,
  badge,
  statusLabel,
  trailing,
  onPress,
}) {
  const content = (
    <>
      {icon && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant={titleVariant}>{title}</Text>
            <Text variant="secondary" color="mutedText">
              {subtitle}
            </Text>
          </View>
          {badge}
        </View>
        {Boolean(detail) && (
          <Text
            variant="secondary"
            color={detailColor}
            numberOfLines={onPress && MAX_PREVIEW_LINES}
          >
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, detail, statusLabel].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  texts: { flex: 1, gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  // With `flexShrink` too, Yoga would ignore `flexBasis`, and the badge would never wrap on a phone.
  titles: { flexGrow: 1, flexBasis: 124 },
});

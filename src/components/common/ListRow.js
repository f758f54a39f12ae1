import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a `RowGroup`. With `onPress` the whole row is tappable; other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon] Drawn in an icon square of `tone`.
 * @param {React.ReactNode} [props.leading] Replaces the icon square.
 * @param {React.ReactNode} [props.trailing] Replaces the chevron of a tappable row.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  leading,
  trailing,
  onPress,
  ...touchableProps
}) {
  const chevron = onPress && <Icon name="chevron-forward" size={20} color="mutedText" />;
  const content = (
    <>
      {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="mutedText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      style={styles.row}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});

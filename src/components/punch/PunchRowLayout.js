import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACING } from '../../theme';
import { Text, Touchable } from '../common';
import { CHECK_SIZE, PunchCheck } from './PunchCheck';

/** Compares the props of a memoized row. A pull replaces every row of a turn, so `item` is compared by value. */
export function areRowPropsEqual({ item, ...props }, { item: nextItem, ...nextProps }) {
  return shallowEqual(item, nextItem) && shallowEqual(props, nextProps);
}

/**
 * The check and label of a punch item as one tap target. Other props go to `Touchable`.
 * @param {object} props
 * @param {object} props.item
 * @param {boolean} [props.showsArea] For a list without area headings.
 * @param {(string|false|undefined)[]} props.spokenDetails Follow the label in the accessible name.
 * @param {React.ReactNode} [props.badge] Beside the label, or below it when space is short.
 * @param {React.ReactNode} [props.trailing] A separate control at the right.
 * @param {React.ReactNode} [props.footer] Separate controls below the label.
 * @param {React.ReactNode} [props.children] Lines below the label.
 */
export function PunchRowLayout({
  item,
  showsArea = false,
  spokenDetails,
  badge,
  trailing,
  footer,
  children,
  ...touchableProps
}) {
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={item.done}
          label={[item.label, showsArea && item.area, ...spokenDetails].filter(Boolean).join(', ')}
          style={[styles.target, !trailing && styles.fullWidthTarget]}
          {...touchableProps}
        >
          <PunchCheck doneAt={item.doneAt} />
          <View style={styles.content}>
            <View style={styles.texts}>
              <Text color={item.done ? 'mutedText' : 'text'}>{item.label}</Text>
              {showsArea && (
                <Text variant="secondary" color="mutedText">
                  {item.area}
                </Text>
              )}
              {children}
            </View>
            {badge}
          </View>
        </Touchable>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingLeft: SPACING.gutter,
    paddingVertical: 10,
  },
  fullWidthTarget: { paddingRight: SPACING.gutter },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  texts: { flexGrow: 1, flexBasis: 120, gap: 2 },
  trailing: { paddingRight: SPACING.tiny },
  footer: {
    paddingLeft: SPACING.gutter + CHECK_SIZE + SPACING.medium,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.medium,
  },
});

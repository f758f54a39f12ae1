import { StyleSheet, View } from 'react-native';
import { Button, IconButton, useScaledWindowWidth } from '../common';

/** Below this scaled window width, the labels of both buttons do not fit on one line. */
const MIN_TWO_LABEL_WIDTH = 375;

/**
 * The add button of a Turn Detail tab, in one row with `primaryAction`.
 * @param {object} props
 * @param {string} props.addLabel Hidden when the label of `primaryAction` needs the width.
 * @param {string} props.addAccessibilityLabel
 * @param {React.ReactNode} [props.primaryAction]
 */
export function TabActions({ addLabel, addAccessibilityLabel, primaryAction, onAdd }) {
  const isNarrow = useScaledWindowWidth() < MIN_TWO_LABEL_WIDTH;
  return (
    <>
      {primaryAction && isNarrow ? (
        <IconButton variant="secondary" icon="add" label={addAccessibilityLabel} onPress={onAdd} />
      ) : (
        <Button
          isCompact={Boolean(primaryAction)}
          variant="secondary"
          icon="add"
          label={addLabel}
          accessibilityLabel={addAccessibilityLabel}
          onPress={onAdd}
        />
      )}
      {primaryAction && <View style={styles.primary}>{primaryAction}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  primary: { flex: 1 },
});

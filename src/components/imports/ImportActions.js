import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { ButtonRow, Notice } from '../common';

/** Pins an error above the buttons, where it is visible at any scroll position. */
export function ImportActions({ errorMessage, children }) {
  return (
    <View style={styles.actions}>
      <Notice message={errorMessage} />
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: SPACING.small },
});

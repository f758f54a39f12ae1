import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button, Notice, Screen, ScreenHeader, ScrollContent, Text } from '../common';

/** The `actions` of a form that is sent to the server. A failure appears above the button, where it is always in view. */
export function SubmitBar({ form, label, icon }) {
  return (
    <View style={styles.actions}>
      <Notice message={form.formError} />
      <Button label={label} icon={icon} isLoading={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}

/** A screen for a `useAppForm` form, with a `SubmitBar`. */
export function FormScreen({ form, title, subtitle, message, submitLabel, submitIcon, children }) {
  return (
    <Screen
      surface="card"
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      actions={<SubmitBar form={form} label={submitLabel} icon={submitIcon} />}
    >
      <ScrollContent contentStyle={styles.content}>
        {Boolean(message) && <Text color="mutedText">{message}</Text>}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: SPACING.small },
  content: { gap: SPACING.gutter, paddingTop: SPACING.gutter },
});

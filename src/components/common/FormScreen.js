import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

/** The `actions` of a form's screen. It reports errors above the button, since an invalid field can be scrolled out of view. */
export function SubmitBar({ form, label, icon }) {
  const { t } = useTranslation();
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <View style={styles.actions}>
      {hasErrors && <Notice message={form.formError ?? t('common:checkFields')} />}
      <Button label={label} icon={icon} isLoading={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}

/** A screen for a `useAppForm` form. With `confirmsDiscard`, it asks before edits are discarded. */
export function FormScreen({
  form,
  title,
  subtitle,
  message,
  submitLabel,
  submitIcon,
  headerAction,
  confirmsDiscard = true,
  children,
}) {
  const actions = <SubmitBar form={form} label={submitLabel} icon={submitIcon} />;
  const header = (
    <ScreenHeader title={title} subtitle={subtitle}>
      {headerAction}
    </ScreenHeader>
  );
  return (
    <Screen surface="card" header={header} actions={actions}>
      <ScrollContent contentStyle={styles.fields}>
        {Boolean(message) && <Text color="mutedText">{message}</Text>}
        {children}
      </ScrollContent>
      {confirmsDiscard && <DiscardGuard form={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: SPACING.small },
  fields: { gap: SPACING.gutter, paddingTop: SPACING.gutter },
});

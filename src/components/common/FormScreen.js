import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

/**
 * A screen for a long `useAppForm` form. It asks before edits are discarded, and reports errors above
 * the submit button too, since an invalid field can be scrolled out of view.
 */
export function FormScreen({ form, title, subtitle, submitLabel, headerAction, children }) {
  const { t } = useTranslation();
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const actions = (
    <View style={styles.actions}>
      {hasErrors && <Notice message={form.formError ?? t('common:checkFields')} />}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </View>
  );
  const header = (
    <ScreenHeader title={title} subtitle={subtitle}>
      {headerAction}
    </ScreenHeader>
  );
  return (
    <Screen surface="card" header={header} actions={actions}>
      <ScrollContent contentStyle={styles.fields}>{children}</ScrollContent>
      <DiscardGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: SPACING.small },
  fields: { gap: SPACING.gutter, paddingTop: SPACING.gutter },
});

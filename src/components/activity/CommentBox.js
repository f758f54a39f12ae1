import { schema } from '@keyturn/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { SPACING, TAP_SIZE } from '../../theme';
import { IconButton, Notice, TextField } from '../common';
import { useCommentDraft } from './useCommentDraft';

const MAX_LINE_COUNT = 3;

/** Adds a comment to the turn `turnId`, then calls `onSent`. */
export function CommentBox({ turnId, onSent }) {
  const { t } = useTranslation();
  const sync = useSync();
  const form = useAppForm({
    defaultValues: { text: '' },
    // A blank box is no error: it only disables the button.
    parsers: { text: schema.optionalNote },
    async onSubmit({ text }) {
      await sync.submitActions([{ type: 'addComment', args: { turnId, text } }]);
      form.reset({ text: '' });
      onSent();
    },
  });
  const draft = useWatch({ control: form.control, name: 'text' });
  useCommentDraft(form, turnId);

  return (
    <View style={styles.box}>
      <Notice message={form.formError} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            form={form}
            name="text"
            multiline
            isLabelHidden
            minHeight={TAP_SIZE}
            numberOfLines={draft === '' ? 1 : MAX_LINE_COUNT}
            label={t('activity:comment.label')}
            placeholder={t('activity:comment.label')}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('activity:comment.send')}
          isDisabled={draft.trim() === ''}
          onPress={form.submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  field: { flex: 1 },
});

import { schema } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { Field, TextBox } from '../common';

function findNoteError(t, note) {
  try {
    schema.optionalNote(note, 'note');
    return undefined;
  } catch (error) {
    return translateError(t, error);
  }
}

/** The note of a checklist item. While it is being edited, neither a save nor a pull replaces the text. */
export function NoteField({ item, editor, onEdit }) {
  const { t } = useTranslation();
  const [editedNote, setEditedNote] = useState(() => editor.getUnsavedNote(item.id));
  const note = editedNote ?? item.note;
  const errorMessage = findNoteError(t, note);

  function handleChangeText(text) {
    setEditedNote(text);
    editor.queueNote(item.id, text);
    onEdit();
  }

  async function handleBlur() {
    const isSaved = await editor.flushNotes();
    if (isSaved) setEditedNote(editor.getUnsavedNote(item.id));
  }

  return (
    <Field errorMessage={errorMessage}>
      <TextBox
        multiline
        label={t('inspections:checklist.note', { label: item.label })}
        placeholder={t(
          item.result === 'fail'
            ? 'inspections:checklist.failNotePlaceholder'
            : 'inspections:checklist.notePlaceholder',
        )}
        value={note}
        hasError={Boolean(errorMessage)}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={handleChangeText}
        onBlur={handleBlur}
      />
    </Field>
  );
}

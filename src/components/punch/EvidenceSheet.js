import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { FormSheet, TextField } from '../common';
import { buildPhotoActions, EMPTY_DRAFT } from './buildPunchActions';
import { COMPLETION_PARSERS, EXTRA_PHOTO_PARSERS } from './evidenceParsers';
import { PhotosField } from './PhotosField';
import { ReasonField } from './ReasonField';
import { useSaveCompletion } from './useSaveCompletion';

function getOverlineKey({ done, photoRequired }) {
  if (done) return 'punch:evidence.morePhotos';
  return photoRequired ? 'punch:evidence.proofRequired' : 'punch:evidence.addProof';
}

/**
 * Completes an open punch item with photos or a preset reason, or adds photos to a done one.
 * @param {{item: object, initialDraft?: import('./buildPunchActions').EvidenceDraft, message?: string, onClose: () => void}} props
 */
export function EvidenceSheet({ item, initialDraft = EMPTY_DRAFT, message, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();
  const saveCompletion = useSaveCompletion();

  async function saveExtraPhotos(draft) {
    const actions = buildPhotoActions(item, draft);
    const undoableId = await sync.submitActions(actions, { isUndoable: true });
    showToast(t('photos:added', { count: actions.length }), undoableId);
  }

  const form = useAppForm({
    defaultValues: initialDraft,
    parsers: item.done ? EXTRA_PHOTO_PARSERS : COMPLETION_PARSERS,
    async onSubmit(draft) {
      if (item.done) await saveExtraPhotos(draft);
      else await saveCompletion(item, draft);
      onClose();
    },
  });
  const { photoUris, reasonCode, note } = useWatch({ control: form.control });
  const hasPhotos = photoUris.length > 0;
  const requiresNote = !hasPhotos && reasonCode === 'other';

  return (
    <FormSheet
      // A recovered draft is unsaved although it equals the form's default values.
      form={{ ...form, hasUnsavedEdits: hasPhotos || note !== '' }}
      overline={t(getOverlineKey(item))}
      title={item.label}
      message={message}
      submitLabel={t(item.done ? 'common:save' : 'punch:evidence.markDone')}
      submitIcon="checkmark"
      onClose={onClose}
    >
      <PhotosField form={form} item={item} />
      {!item.done && !hasPhotos && <ReasonField form={form} />}
      <TextField
        form={form}
        name="note"
        isLabelHidden
        label={t('punch:evidence.note')}
        placeholder={t(
          requiresNote ? 'punch:evidence.requiredNote' : 'punch:evidence.optionalNote',
        )}
      />
    </FormSheet>
  );
}

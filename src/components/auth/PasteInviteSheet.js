import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { inviteTokenChanged } from '../../store/slices/sessionSlice';
import { FormSheet, TextField } from '../common';
import { parseInviteLink } from './parsers';

export function PasteInviteSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useAppForm({
    defaultValues: { link: '' },
    parsers: { link: parseInviteLink },
    onSubmit({ link: token }) {
      onClose();
      dispatch(inviteTokenChanged(token));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('auth:paste.title')}
      message={t('auth:paste.message')}
      submitLabel={t('auth:continue')}
      onClose={onClose}
    >
      <TextField
        submitsForm
        form={form}
        name="link"
        icon="link-outline"
        label={t('auth:paste.label')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { changePassword } from '../../services/api/accountApi';
import { NewPasswordField } from '../auth/AccountFields';
import { parseNewPassword, parsePassword } from '../auth/parsers';
import { FormSheet, PasswordField } from '../common';

/** Changes the password, or sets the first one for an account that was created with a code. */
export function PasswordSheet({ hasPassword, onSaved, onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: { ...(hasPassword && { currentPassword: '' }), password: '' },
    parsers: { ...(hasPassword && { currentPassword: parsePassword }), password: parseNewPassword },
    async onSubmit(values) {
      await changePassword(sessionManager.sendRequest, values);
      await onSaved();
      showToast(t('settings:password.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(hasPassword ? 'settings:password.change' : 'settings:password.set')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('settings:password.current')}
          nextName="password"
        />
      )}
      <NewPasswordField form={form} label={t('auth:newPassword')} />
    </FormSheet>
  );
}

import { schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices, useSync } from '../../hooks/useServices';
import { updateAccount } from '../../services/api/accountApi';
import { NameField } from '../auth/AccountFields';
import { FormSheet } from '../common';

export function NameSheet({ name, onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const sync = useSync();
  const form = useAppForm({
    defaultValues: { name },
    parsers: { name: schema.name },
    async onSubmit(values) {
      await updateAccount(sessionManager.sendRequest, values);
      await sync.syncNow();
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('settings:name.title')}
      message={t('settings:name.message')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <NameField submitsForm form={form} />
    </FormSheet>
  );
}

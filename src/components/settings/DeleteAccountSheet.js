import { DomainError } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormat } from '../../hooks/useFormat';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { selectTotalUnsentCount } from '../../store/slices/membershipSelectors';
import { selectWorkspaceName } from '../../store/slices/sessionSlice';
import { selectSubscriptionState } from '../../store/slices/subscriptionSelectors';
import { Button, FormSheet, Notice, Sheet, TextField } from '../common';

function createConfirmationParser(expectedWord) {
  return (value, field) => {
    if (value.trim().toUpperCase() === expectedWord) return value;
    throw new DomainError('confirmation_mismatch', `Field ${field} is not ${expectedWord}`, {
      field,
      word: expectedWord,
    });
  };
}

/** The choice of a workspace's only PM: hand it over, or delete it with the account. */
function LastManagerSheet({ workspaceNames, onHandOver, onClose }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { sessionManager } = useServices();
  const openWorkspaceName = useSelector(selectWorkspaceName);
  const canHandOver = usePermission('manageTeam') && workspaceNames.includes(openWorkspaceName);
  const word = t('settings:lastManager.word');
  const count = workspaceNames.length;
  const form = useAppForm({
    defaultValues: { confirmation: '' },
    parsers: { confirmation: createConfirmationParser(word) },
    onSubmit: () => sessionManager.deleteAccount({ deletesWorkspaces: true }),
  });

  return (
    <FormSheet
      form={form}
      title={t('settings:lastManager.title')}
      message={t('settings:lastManager.message', { count, names: formatList(workspaceNames) })}
      submitLabel={t('settings:lastManager.submit', { count })}
      submitVariant="danger"
      onClose={onClose}
    >
      {canHandOver && (
        <Button
          isCompact
          variant="tinted"
          icon="people-outline"
          label={t('settings:lastManager.handOver')}
          onPress={onHandOver}
        />
      )}
      <TextField
        form={form}
        name="confirmation"
        label={t('settings:lastManager.label', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function DeleteAccountSheet({ onHandOver, onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const unsentCount = useSelector(selectTotalUnsentCount);
  const isSubscribed = useSelector(selectSubscriptionState) === 'active';
  const managesSubscription = usePermission('manageSubscription') && isSubscribed;
  const [workspaceNames, setWorkspaceNames] = useState(null);
  const form = useAppForm({
    defaultValues: {},
    async onSubmit() {
      try {
        await sessionManager.deleteAccount({ deletesWorkspaces: false });
      } catch (error) {
        if (error.code !== 'last_manager') throw error;
        setWorkspaceNames(error.details.workspaceNames);
      }
    },
  });

  if (workspaceNames) {
    return (
      <LastManagerSheet workspaceNames={workspaceNames} onHandOver={onHandOver} onClose={onClose} />
    );
  }
  const actions = (
    <>
      <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('settings:deleteAccount.label')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={t('settings:deleteAccount.title')}
      message={t('settings:deleteAccount.message')}
      actions={actions}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={t('settings:deleteAccount.warning', { count: unsentCount })}
        />
      )}
      {managesSubscription && (
        <Notice tone="warning" message={t('settings:deleteAccount.subscriptionWarning')} />
      )}
      <Notice message={form.formError} />
    </Sheet>
  );
}

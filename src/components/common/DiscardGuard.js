import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      confirmLabel={t('common:discard.confirm')}
      cancelLabel={t('common:discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/**
 * Asks before the user leaves a screen whose `useAppForm` form has unsaved edits. Navigation from
 * inside the form's `onSubmit` proceeds.
 */
export function DiscardGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.hasUnsavedEdits, ({ data }) => {
    if (form.isSubmittingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

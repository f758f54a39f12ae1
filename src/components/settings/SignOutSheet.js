import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectTotalUnsentCount } from '../../store/slices/membershipSelectors';
import { ConfirmSheet, Notice } from '../common';

/** Confirms a sign-out, with a warning that counts the unsent changes of all the user's workspaces. */
export function SignOutSheet({ onSignedOut, onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const unsentCount = useSelector(selectTotalUnsentCount);
  const hasUnsentWork = unsentCount > 0;

  async function signOut() {
    await sessionManager.signOut();
    onSignedOut?.();
  }

  return (
    <ConfirmSheet
      title={t('settings:signOut.title')}
      message={t(hasUnsentWork ? 'settings:signOut.unsentMessage' : 'settings:signOut.message')}
      confirmLabel={t(hasUnsentWork ? 'settings:signOut.confirmAnyway' : 'settings:signOut.label')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasUnsentWork && (
        <Notice tone="warning" message={t('settings:signOut.warning', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { selectMemberships } from '../../store/slices/membershipSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';
import { Avatar, Button, Notice, OptionRow, RowGroup, Sheet } from '../common';

/** Switches between the user's workspaces. `onJoin` starts joining another one. */
export function WorkspaceSheet({ onJoin, onClose }) {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const member = useSelector(selectMember);
  const memberships = useSelector(selectMemberships);
  const hasUnsentWork =
    memberships.length > 1 && memberships.some(({ unsentCount }) => unsentCount > 0);
  const [openingMemberId, setOpeningMemberId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function switchWorkspace(memberId) {
    setErrorMessage(null);
    setOpeningMemberId(memberId);
    try {
      await sessionManager.switchWorkspace(memberId);
      onClose();
    } catch (error) {
      setErrorMessage(translateError(t, error));
      setOpeningMemberId(null);
    }
  }

  function describeMembership({ memberId, role, unsentCount }) {
    if (memberId === openingMemberId) return t('settings:workspaces.opening');
    const roleName = t(`common:roles.${role}`);
    return unsentCount > 0
      ? `${roleName} · ${t('settings:unsent', { count: unsentCount })}`
      : roleName;
  }

  return (
    <Sheet
      title={t('settings:workspaces.title')}
      message={hasUnsentWork ? t('settings:workspaces.unsentHint') : undefined}
      actions={
        <Button
          variant="secondary"
          icon="link-outline"
          label={t('auth:paste.title')}
          onPress={onJoin}
        />
      }
      onClose={onClose}
    >
      <Notice message={errorMessage} />
      <RowGroup>
        {memberships.map((membership) => (
          <OptionRow
            key={membership.memberId}
            leading={<Avatar name={membership.workspaceName} size={44} />}
            title={membership.workspaceName}
            subtitle={describeMembership(membership)}
            isSelected={membership.memberId === member.id}
            isDisabled={openingMemberId !== null}
            onPress={() => switchWorkspace(membership.memberId)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

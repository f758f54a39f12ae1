import { ROLES } from '@keyturn/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, EmptyState, Screen, ScreenHeader, SectionedList } from '../../components/common';
import { InviteMenuSheet, RevokeInviteSheet } from '../../components/team/InviteSheets';
import { MemberMenuSheet } from '../../components/team/MemberMenuSheet';
import { PromoteMemberSheet } from '../../components/team/PromoteMemberSheet';
import { RemoveMemberSheet } from '../../components/team/RemoveMemberSheet';
import { InviteRow, MemberRow } from '../../components/team/TeamRows';
import { useWritePermission } from '../../hooks/usePermission';
import { selectWorkspaceName } from '../../store/slices/sessionSlice';
import { selectActiveMembers, selectOpenInvites } from '../../store/slices/teamSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';

function buildSections(t, members, invites) {
  const roleSections = ROLES.map((role) => ({
    title: t(`team:sections.${role}`),
    items: members
      .filter((member) => member.role === role)
      .map((member) => ({ id: member.id, member })),
  }));
  const inviteSection = {
    title: t('team:sections.invites'),
    items: invites.map((invite) => ({ id: invite.id, invite })),
  };
  return [inviteSection, ...roleSections].filter(({ items }) => items.length > 0);
}

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const workspaceName = useSelector(selectWorkspaceName);
  const ownId = useSelector(selectMember).id;
  const members = useSelector(selectActiveMembers);
  const invites = useSelector(selectOpenInvites);
  const canEdit = useWritePermission('manageTeam');
  const sections = useMemo(() => buildSections(t, members, invites), [t, members, invites]);
  const isOnlyMember = members.length === 1 && invites.length === 0;
  // `{name, member}` or `{name, invite}`.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  function renderRow({ member, invite }) {
    if (invite)
      return <InviteRow invite={invite} onPress={() => setSheet({ name: 'invite', invite })} />;
    const isSelf = member.id === ownId;
    const hasCommands = canEdit || !isSelf;
    return (
      <MemberRow
        member={member}
        isSelf={isSelf}
        onPress={hasCommands ? () => setSheet({ name: 'member', member }) : undefined}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('team:title')} subtitle={workspaceName} />}
      actions={
        canEdit && (
          <Button
            icon="person-add-outline"
            label={t('team:invite.title')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      <SectionedList
        sections={sections}
        renderRow={renderRow}
        ListFooterComponent={
          isOnlyMember && canEdit ? (
            <EmptyState
              icon="people"
              title={t('team:empty.title')}
              message={t('team:empty.message')}
            />
          ) : null
        }
      />
      {sheet?.name === 'invite' && (
        <InviteMenuSheet
          invite={sheet.invite}
          onRevoke={() => setSheet({ ...sheet, name: 'revoke' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'revoke' && <RevokeInviteSheet invite={sheet.invite} onClose={closeSheet} />}
      {sheet?.name === 'member' && (
        <MemberMenuSheet
          member={sheet.member}
          isSelf={sheet.member.id === ownId}
          onEdit={() => navigation.navigate('MemberAccess', { memberId: sheet.member.id })}
          onPromote={() => setSheet({ ...sheet, name: 'promote' })}
          onRemove={() => setSheet({ ...sheet, name: 'remove' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'promote' && (
        <PromoteMemberSheet member={sheet.member} onClose={closeSheet} />
      )}
      {sheet?.name === 'remove' && <RemoveMemberSheet member={sheet.member} onClose={closeSheet} />}
    </Screen>
  );
}

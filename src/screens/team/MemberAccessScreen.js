import { findRow, listAssignableTechs } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormScreen, MissingRecordScreen, Notice } from '../../components/common';
import { AccessFields } from '../../components/team/AccessFields';
import { ACCESS_PARSERS } from '../../components/team/accessParsers';
import { OfflineNotice } from '../../components/team/OfflineNotice';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectAssignedTurns } from '../../store/slices/teamSelectors';
import {
  selectMembersById,
  selectProperties,
  selectVendors,
} from '../../store/slices/workspaceSelectors';

/** Counts the member's turns that the chosen role and properties no longer cover. */
function UnassignmentNotice({ form, member }) {
  const { t } = useTranslation();
  const editedMember = { ...member, ...useWatch({ control: form.control }) };
  const turns = useSelector((state) => selectAssignedTurns(state, member.id));
  const count = turns.filter(
    ({ propertyId }) => listAssignableTechs({ members: [editedMember] }, propertyId).length === 0,
  ).length;
  return count > 0 && <Notice tone="warning" message={t('team:unassignedWarning', { count })} />;
}

function MemberAccessForm({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamService } = useServices();
  const showToast = useToast();
  const properties = useSelector(selectProperties);
  const vendors = useSelector(selectVendors);
  const form = useAppForm({
    // A deleted property or vendor has no row to deselect, so it is left out.
    defaultValues: {
      role: member.role,
      propertyIds: member.propertyIds.filter((id) => findRow(properties, id)),
      vendorId: findRow(vendors, member.vendorId)?.id ?? null,
    },
    parsers: ACCESS_PARSERS,
    async onSubmit(access) {
      await teamService.updateAccess(member.id, access);
      showToast(t('team:edit.done', { name: member.name }));
      // A PM who gave up that role has already lost this route.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={member.name}
      subtitle={member.email}
      submitLabel={t('common:save')}
    >
      <OfflineNotice />
      <AccessFields form={form} />
      <UnassignmentNotice form={form} member={member} />
    </FormScreen>
  );
}

export function MemberAccessScreen({ route }) {
  const { t } = useTranslation();
  const member = useSelector(selectMembersById)[route.params.memberId];
  if (!member?.active) return <MissingRecordScreen title={t('team:title')} />;
  return <MemberAccessForm member={member} />;
}

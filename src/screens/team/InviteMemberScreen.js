import { schema } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmailField, FormScreen } from '../../components/common';
import { AccessFields } from '../../components/team/AccessFields';
import { ACCESS_PARSERS } from '../../components/team/accessParsers';
import { OfflineNotice } from '../../components/team/OfflineNotice';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectProperties } from '../../store/slices/workspaceSelectors';

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation();
  const { teamService } = useServices();
  const showToast = useToast();
  const properties = useSelector(selectProperties);
  const form = useAppForm({
    defaultValues: {
      email: '',
      role: 'Tech',
      propertyIds: properties.length === 1 ? [properties[0].id] : [],
      vendorId: null,
    },
    parsers: { email: schema.email, ...ACCESS_PARSERS },
    async onSubmit(invite) {
      await teamService.inviteMember(invite);
      showToast(t('team:invite.sent', { email: invite.email }));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('team:invite.title')}
      submitLabel={t('team:invite.submit')}
      submitIcon="paper-plane-outline"
    >
      <OfflineNotice />
      <EmailField
        form={form}
        name="email"
        label={t('auth:email')}
        hint={t('team:invite.emailHint')}
        autoComplete="off"
      />
      <AccessFields form={form} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../common';

/** Makes a member a PM: the one role change that a lapsed workspace allows, so that its last PM can leave. */
export function PromoteMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { teamService } = useServices();
  const showToast = useToast();

  async function promoteMember() {
    await teamService.updateAccess(member.id, { role: 'PM', propertyIds: [], vendorId: null });
    showToast(t('team:edit.done', { name: member.name }));
  }

  return (
    <ConfirmSheet
      isDestructive={false}
      title={t('team:promote.title', { name: member.name })}
      message={t('team:promote.message')}
      confirmLabel={t('team:promote.confirm')}
      onConfirm={promoteMember}
      onClose={onClose}
    />
  );
}

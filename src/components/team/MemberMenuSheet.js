import { useTranslation } from 'react-i18next';
import { ROLE_ICONS } from '../../config/appearance';
import { useWritePermission } from '../../hooks/usePermission';
import { MenuSheet } from '../common';

export function MemberMenuSheet({ member, isSelf, onEdit, onPromote, onRemove, onClose }) {
  const { t } = useTranslation();
  const canEdit = useWritePermission('manageTeam');
  const items = [
    canEdit && { icon: 'shield-checkmark-outline', label: t('team:edit.label'), onPress: onEdit },
    !canEdit &&
      member.role !== 'PM' && {
        icon: ROLE_ICONS.PM,
        label: t('team:promote.label'),
        onPress: onPromote,
      },
    !isSelf && {
      icon: 'person-remove-outline',
      label: t('team:remove.label'),
      isDestructive: true,
      onPress: onRemove,
    },
  ];
  return (
    <MenuSheet
      overline={t(`common:roles.${member.role}`)}
      title={member.name}
      message={member.email}
      items={items}
      onClose={onClose}
    />
  );
}

import { isPropertyScopedRole } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectProperties, selectVendorsById } from '../../store/slices/workspaceSelectors';
import { Avatar, ListRow } from '../common';

const MAX_LISTED_PROPERTY_COUNT = 2;

/** Returns the member's company or properties in words. */
function useScopeDescription({ role, propertyIds, vendorId }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const properties = useSelector(selectProperties);
  const vendorsById = useSelector(selectVendorsById);
  if (role === 'Vendor') return vendorsById[vendorId]?.name;
  if (!isPropertyScopedRole(role)) return t('common:allProperties');
  const names = properties.filter(({ id }) => propertyIds.includes(id)).map(({ name }) => name);
  if (names.length > MAX_LISTED_PROPERTY_COUNT)
    return t('team:propertyCount', { count: names.length });
  return formatList(names) || t('team:noProperties');
}

export function MemberRow({ member, isSelf, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={member.name} size={44} />}
      title={isSelf ? t('team:self', { name: member.name }) : member.name}
      subtitle={useScopeDescription(member)}
      onPress={onPress}
    />
  );
}

export function InviteRow({ invite, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const expiry = t(invite.isExpired ? 'team:invites.expired' : 'team:invites.expires', {
    date: formatDate(invite.expiresAt),
  });
  return (
    <ListRow
      icon={invite.isExpired ? 'time-outline' : 'mail-outline'}
      tone={invite.isExpired ? 'warning' : 'neutral'}
      title={invite.email}
      subtitle={`${t(`common:roles.${invite.role}`)} · ${expiry}`}
      onPress={onPress}
    />
  );
}

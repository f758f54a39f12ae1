import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectMembersById } from '../../store/slices/workspaceSelectors';

/** Returns a member's `name`, and a `byline` such as "Luis Ortega · Tech · 8:50 AM". */
export function useAuthor(memberId, instant) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const member = useSelector((state) => selectMembersById(state)[memberId]);
  const name = member?.name ?? t('extensions:formerMember');
  const parts = [
    name,
    member && t(`common:roles.${member.role}`),
    instant && formatDateTime(instant),
  ];
  return { name, byline: parts.filter(Boolean).join(' · ') };
}

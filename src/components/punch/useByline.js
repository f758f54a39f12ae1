import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectMembersById } from '../../store/slices/workspaceSelectors';

/** Returns text such as "Luis Ortega · 9:38 AM". An unknown member or instant is omitted. */
export function useByline(memberId, instant) {
  const { formatDateTime } = useFormat();
  const name = useSelector((state) => selectMembersById(state)[memberId]?.name);
  return [name, instant && formatDateTime(instant)].filter(Boolean).join(' · ');
}

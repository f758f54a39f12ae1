import { useSelector } from 'react-redux';
import { selectMembersById } from '../store/slices/workspaceSelectors';
import { useFormat } from './useFormat';

/** Returns text such as "Luis Ortega · 9:38 AM". An unknown member or instant is omitted. */
export function useByline(memberId, instant) {
  const { formatDateTime } = useFormat();
  const name = useSelector((state) => selectMembersById(state)[memberId]?.name);
  return [name, instant && formatDateTime(instant)].filter(Boolean).join(' · ');
}

import { hasPermission } from '@keyturn/domain';
import { useSelector } from 'react-redux';
import { selectIsReadOnly, selectMember } from '../store/slices/workspaceSelectors';

/** Returns whether the signed-in member's role has a domain permission. */
export function usePermission(permission) {
  return useSelector((state) => hasPermission(selectMember(state), permission));
}

/** Like `usePermission`, but `false` while the workspace is read-only. */
export function useWritePermission(permission) {
  const isReadOnly = useSelector(selectIsReadOnly);
  return usePermission(permission) && !isReadOnly;
}

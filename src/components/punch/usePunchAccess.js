import { canWorkOnTurn, isTurnClosed } from '@keyturn/domain';
import { useSelector } from 'react-redux';
import { useWritePermission } from '../../hooks/usePermission';
import { selectMember } from '../../store/slices/workspaceSelectors';

/** Returns what the signed-in member may do to the punch items of `turn`. `canWork` covers completing and adding. */
export function usePunchAccess(turn) {
  const member = useSelector(selectMember);
  const hasWorkPermission = useWritePermission('workOnTurn');
  const hasReopenPermission = useWritePermission('reopenPunchItem');
  const isActive = !isTurnClosed(turn);
  return {
    canWork: hasWorkPermission && isActive && canWorkOnTurn(member, turn),
    canReopen: hasReopenPermission && turn.phase !== 'cancelled',
    canRemove: hasReopenPermission && isActive,
  };
}

import { isTurnClosed } from '@keyturn/domain';
import { useSelector } from 'react-redux';
import { useWritePermission } from '../../hooks/usePermission';
import { selectCanWorkOnTurn } from '../../store/slices/turnSelectors';

/** Returns what the signed-in member may do to the punch items of `turn`. `canWork` covers completing and adding. */
export function usePunchAccess(turn) {
  const canWork = useSelector((state) => selectCanWorkOnTurn(state, turn));
  const hasReopenPermission = useWritePermission('reopenPunchItem');
  return {
    canWork,
    canReopen: hasReopenPermission && turn.phase !== 'cancelled',
    canRemove: hasReopenPermission && !isTurnClosed(turn),
  };
}

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/slices/syncSlice';
import { selectTurnState } from '../store/slices/turnSelectors';
import { useSync } from './useServices';

/**
 * Returns one turn, and downloads its child rows when the phone holds only its summary. A failed
 * download is repeated on `retryLoad` and when the connection returns.
 * @returns {{turnState: object|undefined, isLoading: boolean, hasFailed: boolean, retryLoad: () => void}}
 *   `turnState` is the summary while `isLoading` or `hasFailed`, and `undefined` for an unknown turn.
 */
export function useFullTurnState(turnId) {
  const sync = useSync();
  const turnState = useSelector((state) => selectTurnState(state, turnId));
  const isOffline = useSelector(selectIsOffline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [failedRequestKey, setFailedRequestKey] = useState(null);

  const isSummary = Boolean(turnState?.turn.isSummary);
  const requestKey = `${turnId}/${attemptCount}/${isOffline}`;

  useEffect(() => {
    if (isSummary) sync.loadTurn(turnId).catch(() => setFailedRequestKey(requestKey));
  }, [sync, turnId, isSummary, requestKey]);

  const hasFailed = isSummary && failedRequestKey === requestKey;
  return {
    turnState,
    isLoading: isSummary && !hasFailed,
    hasFailed,
    retryLoad: () => setAttemptCount(attemptCount + 1),
  };
}

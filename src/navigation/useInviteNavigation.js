import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { inviteTokenChanged, selectSession } from '../store/slices/sessionSlice';
import { navigationRef } from './navigationRef';

const selectInviteToken = (state) => selectSession(state).inviteToken;

/**
 * Opens the screen of each invite link. A link that arrives while no navigator is mounted, as on a
 * cold start, stays in the store: call the returned function once the navigator is ready.
 */
export function useInviteNavigation() {
  const store = useStore();
  const inviteToken = useSelector(selectInviteToken);

  const openPendingInvite = useCallback(() => {
    const token = selectInviteToken(store.getState());
    if (!token || !navigationRef.isReady()) return;
    store.dispatch(inviteTokenChanged(null));
    if (navigationRef.getCurrentRoute().params?.token !== token)
      navigationRef.dispatch(StackActions.push('AcceptInvite', { token }));
  }, [store]);

  useEffect(openPendingInvite, [inviteToken, openPendingInvite]);
  return openPendingInvite;
}

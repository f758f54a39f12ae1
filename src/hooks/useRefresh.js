import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { clockTicked } from '../store/slices/clockSlice';
import { useServices, useSync } from './useServices';

/** Returns the state and handler of pull-to-refresh, which re-reads the clock and syncs. */
export function useRefresh() {
  const { clock } = useServices();
  const sync = useSync();
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    dispatch(clockTicked(clock.getNow()));
    await sync.syncNow();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshData };
}

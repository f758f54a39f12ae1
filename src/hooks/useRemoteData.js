import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/slices/syncSlice';

/**
 * Loads data that sync does not carry, whenever the screen gains focus or the connection returns.
 * A failed reload keeps the previous `data`.
 * @param {() => Promise<*>} loadData Must keep its identity between renders.
 * @returns {{data: *, error: Error|null, isLoading: boolean, reloadData: () => Promise<void>}}
 */
export function useRemoteData(loadData) {
  const isOffline = useSelector(selectIsOffline);
  const [state, setState] = useState({ data: null, error: null, isLoading: true });
  const requestCountRef = useRef(0);

  const reloadData = useCallback(async () => {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    setState((previousState) => ({ ...previousState, isLoading: true }));
    const result = await loadData().then(
      (data) => ({ data, error: null }),
      (error) => ({ error }),
    );
    if (requestNumber === requestCountRef.current)
      setState((previousState) => ({ ...previousState, ...result, isLoading: false }));
  }, [loadData]);

  useFocusEffect(
    useCallback(() => {
      if (!isOffline || requestCountRef.current === 0) reloadData();
    }, [isOffline, reloadData]),
  );

  return { ...state, reloadData };
}

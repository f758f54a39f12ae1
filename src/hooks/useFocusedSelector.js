import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

/**
 * Like `useSelector`, but keeps its last value while the screen is covered. A list of all turns
 * then costs nothing while the user works inside one turn.
 * @param {(state: object) => *} selector Must keep its identity between renders.
 */
export function useFocusedSelector(selector) {
  const store = useStore();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useSelector((state) => selector(stateAtBlur ?? state));
}

import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/slices/toastSlice';

/** Returns `showToast(message, undoableId?)`. With the result of an undoable `submitActions`, the toast offers Undo. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (message, undoableId) => dispatch(toastShown({ message, undoableId })),
    [dispatch],
  );
}

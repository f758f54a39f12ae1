import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { selectNow } from '../../store/slices/clockSlice';
import { selectIsOffline } from '../../store/slices/syncSlice';

/** Finishes a PM's unconfirmed purchase and renewals on each clock tick. Google Play refunds an unfinished purchase. */
export function usePurchaseRetry() {
  const { billing } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const now = useSelector(selectNow);
  const canManage = usePermission('manageSubscription');

  useEffect(() => {
    if (!canManage || isOffline) return;
    billing.resumePurchase().catch(() => {});
    billing.finishRenewals().catch(() => {});
  }, [billing, canManage, isOffline, now]);
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectToast } from '../../store/slices/toastSlice';
import { describeNotification } from './describeNotification';

/** Shows each received notification as a toast, unless that would replace an offer to undo. */
export function useNotificationToasts() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { pushGateway, store } = useServices();
  const showToast = useToast();

  const showNotification = useEffectEvent((notification) => {
    if (selectToast(store.getState())?.undoableId) return;
    showToast(describeNotification(notification, { t, formatDate }).title);
  });

  useEffect(
    () => pushGateway.onReceive((notification) => showNotification(notification)),
    [pushGateway],
  );
}

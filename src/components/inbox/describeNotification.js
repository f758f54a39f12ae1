const APPEARANCE_BY_KIND = {
  turnAssigned: { icon: 'person-add-outline', tone: 'info' },
  jobAssigned: { icon: 'briefcase-outline', tone: 'info' },
  turnReady: { icon: 'checkmark-done', tone: 'success' },
  vendorStalled: { icon: 'warning-outline', tone: 'danger' },
  extensionRequested: { icon: 'calendar-outline', tone: 'warning' },
  extensionEscalated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  extensionApproved: { icon: 'checkmark-circle-outline', tone: 'success' },
  extensionRejected: { icon: 'close-circle-outline', tone: 'danger' },
  lateInspectionFailed: { icon: 'clipboard-outline', tone: 'danger' },
  unknown: { icon: 'notifications-outline', tone: 'neutral' },
};

/** A type that only a newer server knows is `unknown`. */
function getKind({ type, payload }) {
  if (type === 'extensionDecided')
    return payload.status === 'approved' ? 'extensionApproved' : 'extensionRejected';
  return type in APPEARANCE_BY_KIND ? type : 'unknown';
}

/**
 * Returns the texts, icon and tone of a Notification row.
 * @param {object} notification
 * @param {{t: import('i18next').TFunction, formatDate: (date: string) => string}} formatters
 * @returns {{title: string, detail: string, icon: string, tone: string}}
 */
export function describeNotification(notification, { t, formatDate }) {
  const { payload } = notification;
  const kind = getKind(notification);
  const date = payload.proposedDate ?? payload.scheduledDate ?? payload.readyDate;
  const values = {
    unit: payload.unit,
    name: payload.actorName,
    vendorName: payload.vendorName,
    trade: payload.trade && t(`common:trades.${payload.trade}`),
    date: date ? formatDate(date) : t('vendors:unscheduled'),
    count: payload.failCount,
    context: payload.cause,
  };
  const remark =
    notification.type === 'extensionDecided' ? payload.note : payload.note || payload.reason;
  return {
    ...APPEARANCE_BY_KIND[kind],
    title: t(`inbox:${kind}.title`, values),
    detail: [t(`inbox:${kind}.detail`, values), remark && `“${remark}”`].filter(Boolean).join(' '),
  };
}

const APPEARANCE_BY_STATUS = {
  approved: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  escalated: { icon: 'arrow-up', tone: 'warning' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
};

function describeDateChange({ fromDate, toDate, reason }, { t, formatDate }) {
  const title = t('activity:dateChanged', { from: formatDate(fromDate), to: formatDate(toDate) });
  return { icon: 'calendar', tone: 'warning', title, note: reason };
}

function describeRequest({ proposedDate, reason }, { t, formatDate }) {
  const title = t('activity:extension.requested', { date: formatDate(proposedDate) });
  return { icon: 'time', tone: 'warning', title, note: reason };
}

function describeDecision({ status, proposedDate, note }, { t, formatDate }) {
  const title = t(`activity:extension.${status}`, { date: formatDate(proposedDate) });
  return { ...APPEARANCE_BY_STATUS[status], title, note };
}

export const scheduleDescribers = {
  dateChanged: describeDateChange,
  extensionRequested: describeRequest,
  extensionDecided: describeDecision,
};

import { VENDOR_STATUSES } from '@keyturn/domain';

function describeSchedule(scheduledDate, { t, formatDate }) {
  return scheduledDate
    ? t('activity:vendor.scheduled', { date: formatDate(scheduledDate) })
    : t('activity:vendor.unscheduled');
}

function describeAssignment({ vendorName, trade, scheduledDate }, context) {
  const { t } = context;
  return {
    icon: 'people',
    tone: 'info',
    title: t('activity:vendor.assigned', { vendorName }),
    details: [`${t(`common:trades.${trade}`)} · ${describeSchedule(scheduledDate, context)}`],
  };
}

function describeStatusChange({ vendorName, fromStatus, toStatus }, { t }) {
  if (VENDOR_STATUSES.indexOf(toStatus) < VENDOR_STATUSES.indexOf(fromStatus)) {
    const status = t(`common:vendorStatuses.${toStatus}`);
    return {
      icon: 'people',
      tone: 'warning',
      title: t('activity:vendor.back', { vendorName, status }),
    };
  }
  return {
    icon: 'people',
    tone: toStatus === 'completed' ? 'success' : 'info',
    title: t(`activity:vendor.${toStatus}`, { vendorName }),
  };
}

function describeEdit({ vendorName, changedFields: { scheduledDate, note } }, context) {
  const { t } = context;
  const details = [
    scheduledDate && describeSchedule(scheduledDate.to, context),
    note && t(note.to ? 'activity:vendor.noteSet' : 'activity:vendor.noteCleared'),
  ];
  return {
    icon: 'create',
    tone: 'neutral',
    title: t('activity:vendor.edited', { vendorName }),
    details: details.filter(Boolean),
    note: note?.to,
  };
}

function describeRemoval({ vendorName, trade }, { t }) {
  return {
    icon: 'trash',
    tone: 'neutral',
    title: t('activity:vendor.removed', { vendorName }),
    details: [t(`common:trades.${trade}`)],
  };
}

export const vendorDescribers = {
  vendorAssigned: describeAssignment,
  vendorStatus: describeStatusChange,
  vendorEdited: describeEdit,
  vendorRemoved: describeRemoval,
};

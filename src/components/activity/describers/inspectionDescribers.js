function getTitle(t, event, kind) {
  return t(`activity:inspection.${event}`, { inspection: t(`common:inspectionKinds.${kind}`) });
}

function describeStart({ kind }, { t }) {
  return { icon: 'clipboard', tone: 'info', title: getTitle(t, 'started', kind) };
}

function describeFinish({ kind, itemCount, failCount }, { t }) {
  return {
    icon: 'clipboard',
    tone: failCount > 0 ? 'danger' : 'success',
    title: getTitle(t, 'finished', kind),
    details: [t('activity:inspection.failures', { count: failCount, itemCount })],
  };
}

function describeDiscard({ kind }, { t }) {
  return { icon: 'trash', tone: 'neutral', title: getTitle(t, 'discarded', kind) };
}

export const inspectionDescribers = {
  inspectionStarted: describeStart,
  inspectionFinished: describeFinish,
  inspectionDiscarded: describeDiscard,
};

function createDescriber(titleKey, appearance) {
  return ({ label, reasonCode, note }, { t }) => ({
    ...appearance,
    title: t(titleKey, { label }),
    reasonCode,
    note,
  });
}

function describeEvidence({ label, reasonCode, note }, { t }) {
  const title = t(reasonCode ? 'activity:punch.reason' : 'activity:punch.photo', { label });
  return { icon: reasonCode ? 'document-text' : 'camera', tone: 'info', title, reasonCode, note };
}

export const punchDescribers = {
  punchDone: createDescriber('activity:punch.done', { icon: 'checkmark', tone: 'success' }),
  punchReopened: createDescriber('activity:punch.reopened', { icon: 'refresh', tone: 'warning' }),
  punchAdded: createDescriber('activity:punch.added', { icon: 'add', tone: 'info' }),
  punchRemoved: createDescriber('activity:punch.removed', { icon: 'trash', tone: 'neutral' }),
  evidence: describeEvidence,
};

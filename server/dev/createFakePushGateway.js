/** Returns a `PushGateway` that records its notifications in memory, then passes them to `mailGateway`, if any. */
export function createFakePushGateway(mailGateway) {
  const pushes = [];
  return {
    async notify(memberId, payload, transaction) {
      pushes.push({ memberId, payload });
      await mailGateway?.notify(memberId, payload, transaction);
    },
    /** Returns the recorded pushes of one member, or of all members. */
    listPushes: (memberId) => pushes.filter((push) => !memberId || push.memberId === memberId),
  };
}

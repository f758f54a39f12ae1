/** Returns a `PushGateway` that records its notifications in memory. */
export function createFakePushGateway() {
  const pushes = [];
  return {
    async notify(memberId, payload) {
      pushes.push({ memberId, payload });
    },
    /** Returns the recorded pushes of one member, or of all members. */
    listPushes: (memberId) => pushes.filter((push) => !memberId || push.memberId === memberId),
  };
}

/** @param {Function} sendRequest @param {import('./authApi').BodyOf<'createInvite'>} body */
export function createInvite(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/invites', data: body });
}

export function resendInvite(sendRequest, inviteId) {
  return sendRequest({ method: 'post', url: `/invites/${inviteId}/resend` });
}

export function revokeInvite(sendRequest, inviteId) {
  return sendRequest({ method: 'delete', url: `/invites/${inviteId}` });
}

/**
 * @param {Function} sendRequest
 * @param {string} memberId
 * @param {import('./authApi').BodyOf<'updateMember'>} body
 */
export function updateMember(sendRequest, memberId, body) {
  return sendRequest({ method: 'patch', url: `/members/${memberId}`, data: body });
}

export function removeMember(sendRequest, memberId) {
  return sendRequest({ method: 'delete', url: `/members/${memberId}` });
}

/** @param {Function} sendRequest @param {import('./authApi').BodyOf<'submitPurchase'>} body */
export function submitPurchase(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/billing/purchases', data: body });
}
